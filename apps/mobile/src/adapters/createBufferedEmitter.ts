/** An emitter for one listener. Without a listener, it keeps the latest value for the next one. */
export function createBufferedEmitter(initialValue?: string) {
  let bufferedValue = initialValue;
  let currentListener: ((value: string) => void) | undefined;

  function emitValue(value: string): void {
    bufferedValue = currentListener ? undefined : value;
    currentListener?.(value);
  }

  function addListener(listener: (value: string) => void): () => void {
    currentListener = listener;
    if (bufferedValue !== undefined) emitValue(bufferedValue);
    return () => {
      currentListener = undefined;
    };
  }

  return { emitValue, addListener };
}
