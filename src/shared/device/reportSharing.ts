export type PageSize = "a4" | "letter";

export interface PdfRequest {
  /** A self-contained document: images as data URIs, system fonts, and page margins in a CSS `@page` rule. */
  html: string;
  /** The name that the recipient sees, with its ".pdf" extension. */
  fileName: string;
  pageSize: PageSize;
}

export interface ReportSharing {
  /** Renders the PDF and opens the system share sheet. A call during another call returns that call's promise. */
  sharePdf(request: PdfRequest): Promise<void>;
}
