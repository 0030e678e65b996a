import type { Locale } from '@config/types/locale'

export type Notice = 'gone' | 'unavailable'

interface ViewerStrings extends Record<Notice, { heading: string; body: string }> {
  name: string
  about: string
  heading: string
  /** `when` reads like "in 7 days". */
  expires(when: string): string
  save: string
  privacy: string
}

export const VIEWER_STRINGS: Record<Locale, ViewerStrings> = {
  en: {
    name: 'Scenonaut',
    about: 'In Scenonaut, children stage, voice and film their own space saga.',
    heading: 'A movie for you!',
    expires: (when) => `This link expires ${when}`,
    save: 'Save the movie',
    privacy: 'Anyone with this link can watch and hear the movie. Please ask before passing it on.',
    gone: {
      heading: 'This movie has flown away',
      body: 'Links last for 7 days, and can be taken back sooner. Ask whoever sent it for a new one.',
    },
    unavailable: {
      heading: 'We’ve lost the signal',
      body: 'The movie can’t be shown right now. Try this link again in a few minutes.',
    },
  },
  ru: {
    name: 'Сценонавт',
    about: 'В «Сценонавте» дети сами ставят, озвучивают и снимают космическую сагу.',
    heading: 'Вам прислали фильм!',
    expires: (when) => `Ссылка перестанет работать ${when}`,
    save: 'Сохранить фильм',
    privacy:
      'Фильм увидит и услышит любой, у кого есть ссылка. Прежде чем переслать её, спросите разрешения.',
    gone: {
      heading: 'Этот фильм уже улетел',
      body: 'Ссылка работает 7 дней, но её могут отозвать и раньше. Попросите отправителя прислать новую.',
    },
    unavailable: {
      heading: 'Сигнал потерян',
      body: 'Сейчас показать фильм не получается. Откройте ссылку ещё раз через несколько минут.',
    },
  },
  es: {
    name: 'Scenonaut',
    about: 'En Scenonaut, los niños crean, doblan y ruedan su propia saga espacial.',
    heading: '¡Una película para ti!',
    expires: (when) => `Este enlace caduca ${when}`,
    save: 'Guardar la película',
    privacy:
      'Cualquiera con este enlace puede ver y oír la película. Pregunta antes de reenviarlo.',
    gone: {
      heading: 'Esta película ya ha despegado',
      body: 'Los enlaces duran 7 días y se pueden retirar antes. Pide uno nuevo a quien te lo envió.',
    },
    unavailable: {
      heading: 'Hemos perdido la señal',
      body: 'Ahora no se puede mostrar la película. Vuelve a abrir el enlace en unos minutos.',
    },
  },
  de: {
    name: 'Scenonaut',
    about: 'Mit Scenonaut inszenieren, vertonen und filmen Kinder ihre eigene Weltraumsaga.',
    heading: 'Ein Film für dich!',
    expires: (when) => `Dieser Link läuft ${when} ab`,
    save: 'Film speichern',
    privacy:
      'Alle mit diesem Link können den Film sehen und hören. Bitte frag nach, bevor du ihn weitergibst.',
    gone: {
      heading: 'Dieser Film ist davongeflogen',
      body: 'Links gelten 7 Tage und können früher zurückgezogen werden. Lass dir einen neuen schicken.',
    },
    unavailable: {
      heading: 'Das Signal ist weg',
      body: 'Der Film kann gerade nicht gezeigt werden. Öffne den Link in ein paar Minuten noch einmal.',
    },
  },
  fr: {
    name: 'Scenonaut',
    about: 'Avec Scenonaut, les enfants mettent en scène, doublent et filment leur saga spatiale.',
    heading: 'Un film pour toi\u00a0!',
    expires: (when) => `Ce lien expire ${when}`,
    save: 'Enregistrer le film',
    privacy:
      'Toute personne ayant ce lien peut voir et entendre le film. Demande avant de le transmettre.',
    gone: {
      heading: 'Ce film s’est envolé',
      body: 'Les liens durent 7 jours et peuvent être retirés plus tôt. Demande qu’on t’en envoie un nouveau.',
    },
    unavailable: {
      heading: 'Nous avons perdu le signal',
      body: 'Le film ne peut pas être affiché pour le moment. Rouvre ce lien dans quelques minutes.',
    },
  },
}
