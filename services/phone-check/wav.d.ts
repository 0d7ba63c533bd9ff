declare module '*.wav' {
  const asset: number | string;
  export default asset;
}
