import { rootMeanSquare } from '@modules/sound/envelope'

/** Call before the page loads. It copies all that the page sends to the loudspeakers. */
export async function tapLoudspeakers(page) {
  await page.addInitScript(() => {
    const worklet = `registerProcessor('tap', class extends AudioWorkletProcessor {
      process([sides]) {
        if (sides.length > 0) this.port.postMessage(sides[0])
        return true
      }
    })`
    const { connect } = AudioNode.prototype
    const taps = new Map()
    globalThis.heard = { pieces: [], sampleRate: 0 }

    function tapOf(context) {
      if (taps.has(context)) return taps.get(context)
      const tap = new GainNode(context)
      const url = URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' }))
      void context.audioWorklet.addModule(url).then(() => {
        const copier = new AudioWorkletNode(context, 'tap', { numberOfOutputs: 0 })
        copier.port.onmessage = ({ data }) => globalThis.heard.pieces.push(data)
        tap.connect(copier)
      })
      globalThis.heard.sampleRate = context.sampleRate
      taps.set(context, tap)
      return tap
    }

    AudioNode.prototype.connect = function (target, ...ports) {
      if (target instanceof AudioDestinationNode) connect.call(this, tapOf(this.context))
      return connect.call(this, target, ...ports)
    }
  })

  return {
    forget: () => page.evaluate(() => void (globalThis.heard.pieces = [])),
    secondsOfSound: () =>
      page.evaluate(() => {
        const { pieces, sampleRate } = globalThis.heard
        return (
          (pieces.filter((piece) => piece.some((sample) => sample > 0.01)).length * 128) /
          sampleRate
        )
      }),
    async heard() {
      const { json, sampleRate } = await page.evaluate(() => ({
        json: JSON.stringify(globalThis.heard.pieces.flatMap((piece) => [...piece])),
        sampleRate: globalThis.heard.sampleRate,
      }))
      return { samples: Float32Array.from(JSON.parse(json)), sampleRate }
    },
  }
}

export function loudestSecond({ samples, sampleRate }) {
  let loudest = samples.subarray(0, sampleRate)
  for (let from = 0; from + sampleRate <= samples.length; from += sampleRate / 10) {
    const second = samples.subarray(from, from + sampleRate)
    if (rootMeanSquare(second) > rootMeanSquare(loudest)) loudest = second
  }
  return loudest
}
