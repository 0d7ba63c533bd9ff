declare module '*.onnx' {
  const asset: number;
  export default asset;
}
