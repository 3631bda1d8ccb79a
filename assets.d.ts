// Metro resolves each imported asset to a module id for expo-asset and expo-image.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.tflite' {
  const moduleId: number;
  export default moduleId;
}
