import vm from 'node:vm';

/**
 * Rebuilds a worklet from the code and the closure that the Babel plugin serialized, in a context that has only the
 * language's own globals, as the frame thread does. A captured function that is not a worklet is an error.
 */
export function loadSerializedWorklet(worklet) {
  const context = vm.createContext({});

  function copyValue(value, name) {
    if (value === undefined) throw new Error(`${name} is captured before it is declared`);
    if (typeof value === 'function') {
      if (value.__initData === undefined) throw new Error(`${name} is captured by a worklet but is not one`);
      const serializedFunction = vm.runInContext(`(${value.__initData.code})`, context);
      return serializedFunction.bind({ __closure: copyValue(value.__closure, name) });
    }
    if (value === null || typeof value !== 'object') return value;
    if (ArrayBuffer.isView(value)) return value.slice();
    if (Array.isArray(value)) return value.map((element, index) => copyValue(element, `${name}[${index}]`));
    return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, copyValue(entry, `${name}.${key}`)]));
  }

  return copyValue(worklet, worklet.name);
}
