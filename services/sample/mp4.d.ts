declare module '*.mp4' {
  const asset: number | string;
  export default asset;
}
