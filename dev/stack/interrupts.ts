const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface Interrupts {
  whenInterrupted: Promise<void>;
  /** Vite exits on SIGTERM at once, before the emulators could export their data. */
  removeOtherHandlers(): void;
}

export const watchInterrupts = (): Interrupts => {
  let handleSignal = () => {};
  const whenInterrupted = new Promise<void>(resolve => {
    handleSignal = () => resolve();
  });
  SIGNALS.forEach(signal => process.on(signal, handleSignal));
  const ownHandlers = process.listeners('SIGTERM');
  return {
    whenInterrupted,
    removeOtherHandlers: () =>
      process
        .listeners('SIGTERM')
        .filter(handler => !ownHandlers.includes(handler))
        .forEach(handler => process.off('SIGTERM', handler)),
  };
};
