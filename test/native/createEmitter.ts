/** Creates the event emitter of a scripted native module. */
export function createEmitter() {
  const entries = new Set<{ eventName: string; listener: (event) => void }>();

  return {
    addListener(eventName: string, listener: (event) => void) {
      const entry = { eventName, listener };
      entries.add(entry);
      return { remove: () => entries.delete(entry) };
    },
    emit(eventName: string, event: unknown = null) {
      for (const entry of [...entries]) {
        if (entry.eventName === eventName) entry.listener(event);
      }
    },
    getListenerCount: () => entries.size,
    removeAllListeners: () => entries.clear(),
  };
}
