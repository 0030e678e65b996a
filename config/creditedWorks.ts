export interface LicenceNotice {
  name: string
  licence: string
  text: string
}

/** Work inside the app that no installed package's licence file speaks for. */
export const CREDITED_WORKS: readonly LicenceNotice[] = [
  {
    name: 'FFmpeg AAC encoder',
    licence: 'LGPL-2.1-or-later',
    text: 'Movie sound is encoded by code from FFmpeg, © the FFmpeg developers, under the GNU Lesser General Public License, version 2.1 or later (https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html). It is compiled to WebAssembly inside @mediabunny/aac-encoder. The sources are at https://ffmpeg.org and https://github.com/Vanilagy/mediabunny.',
  },
  {
    name: 'MuseScore General soundfont',
    licence: 'MIT',
    text: 'The music is played on the MuseScore General soundfont, © Frank Wen, Michael Cowgill, S. Christian Collins and others, with strings from VSCO 2 by Sam Gossner and others (CC0).',
  },
  {
    name: 'Flite and Festival voices',
    licence: 'BSD-style',
    text: 'The film lines are synthesised with Flite and Festival, and the voices rms, awb, slt and nsh. © Carnegie Mellon University, the University of Edinburgh, Nagoya Institute of Technology, Tokyo Institute of Technology and Nickolay V. Shmyrev.',
  },
]
