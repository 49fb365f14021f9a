declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  const createTesseract: (options: object) => Promise<unknown>;
  export default createTesseract;
}
