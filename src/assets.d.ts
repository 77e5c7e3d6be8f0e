// Metro turns an imported asset file into its id in the asset registry.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
