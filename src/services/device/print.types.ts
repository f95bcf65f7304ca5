/** In whole points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Whether the printer leaves the margins itself, in which case the page's own CSS must not. */
  setsMargins: boolean;
  /** Loads what printing needs. */
  prepare(): Promise<void>;
  /** Prints static, self-contained HTML to a temporary PDF file and gives its uri. Calls must not overlap. */
  print(html: string, paper: Paper): Promise<string>;
}
