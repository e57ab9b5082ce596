/** The payment provider's own pages: card set-up, payout set-up and bank confirmation. */
export interface ProviderPages {
  /** Where the provider must send the user when they finish. */
  returnUrl: string;
  /** Gives the query of the return address (such as `token`), or null once the user closes the page. */
  open(url: string): Promise<Record<string, string> | null>;
}
