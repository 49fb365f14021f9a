/** Familjen Grotesk as TrueType files. Each platform loads them in its own way. */
export interface PdfFonts {
  /** Weight 400. */
  readonly regular: Uint8Array;
  /** Weight 700. */
  readonly bold: Uint8Array;
}
