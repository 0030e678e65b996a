import de from './de.json'
import en from './en.json'
import es from './es.json'
import fr from './fr.json'
import ru from './ru.json'

export const STRINGS = { en, ru, es, de, fr }
