import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createMemoryBilling } from '@dev/memoryBilling'
import { createMemoryFiles } from './memoryFiles'
import { createMemoryLinks } from './memoryLinks'
import { createMemoryMicrophone } from './memoryMicrophone'
import { createMemoryRecords } from './memoryRecords'
import { createMemorySpeaker } from './memorySpeaker'

const ASSETS = path.join(__dirname, '../../assets')

function createMemorySystem(languages = ['en']) {
  const listeners = new Set()
  const vibrations = []
  let isOnline = true
  return {
    vibrations,
    newId: () => randomUUID(),
    languages: () => languages,
    vibrate: (haptic) => void vibrations.push(haptic),
    claimStorage: async () => {},
    watchOnline(listener) {
      listeners.add(listener)
      listener(isOnline)
      return () => void listeners.delete(listener)
    },
    setOnline(online) {
      isOnline = online
      listeners.forEach((listener) => listener(online))
    },
  }
}

function createMemorySharing() {
  const shared = []
  const copied = []
  return {
    shared,
    copied,
    shareMovie: async (moviePath, title) => void shared.push({ path: moviePath, title }),
    copyText: async (text) => copied.push(text) > 0,
  }
}

export function createMemoryServices(overrides = {}) {
  return {
    assets: {
      read: async (assetPath) => new Uint8Array(readFileSync(path.join(ASSETS, assetPath))),
      readRendererPage: async () => '<!doctype html>',
    },
    files: createMemoryFiles(),
    records: createMemoryRecords(),
    microphone: createMemoryMicrophone(),
    speaker: createMemorySpeaker(),
    sharing: createMemorySharing(),
    system: createMemorySystem(),
    billing: createMemoryBilling(),
    links: createMemoryLinks(),
    ...overrides,
  }
}
