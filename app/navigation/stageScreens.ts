// One chunk for both: code that two chunks share is hoisted into one that Home would load.
export { EditorScreen } from '../editor/EditorScreen'
export { PerformScreen } from '../perform/PerformScreen'
