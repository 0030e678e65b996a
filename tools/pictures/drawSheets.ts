import { ACTION_SHEETS } from './sheets/actions'
import { runPictureJobs } from './studio/darkroom'

void runPictureJobs({ ...ACTION_SHEETS })
