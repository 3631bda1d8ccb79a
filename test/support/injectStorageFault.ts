import { createPendingPromise } from './createCapturesFixture';

const STORE_METHODS = ['getAllKeys', 'getItem', 'multiGet', 'setItem', 'multiSet', 'removeItem', 'multiRemove'];
const FILE_METHODS = ['listFileNames', 'getFileInfo', 'readFile', 'writeFile', 'openFile', 'moveFile', 'deleteFile'];
const BATCH_METHODS = ['multiSet', 'multiRemove'];

/**
 * `failure` rejects the one operation. `interruption` ends the process: neither that operation nor any later one
 * completes. `partialWrite` is an interruption after the first entry of a batch has been written.
 */
export const FAULT_TYPES = ['failure', 'interruption', 'partialWrite'];

/** Applies `faultType` to the storage or file operation at `faultIndex`, counted from this call. */
export function injectStorageFault({ keyValueStore, fileSystem }, faultType, faultIndex) {
  const fault = { wasReached: false };
  let operationCount = 0;

  function interceptMethod(service, methodName) {
    const runOperation = service[methodName];
    service[methodName] = async (...parameters) => {
      if (fault.wasReached && faultType !== 'failure') return createPendingPromise();
      if (operationCount++ !== faultIndex) return runOperation(...parameters);
      fault.wasReached = true;
      if (faultType === 'failure') throw new Error(`injected ${methodName} failure`);
      if (faultType === 'partialWrite' && BATCH_METHODS.includes(methodName)) {
        await runOperation(parameters[0].slice(0, 1));
      }
      return createPendingPromise();
    };
  }

  STORE_METHODS.forEach((methodName) => interceptMethod(keyValueStore, methodName));
  FILE_METHODS.forEach((methodName) => interceptMethod(fileSystem, methodName));
  return fault;
}
