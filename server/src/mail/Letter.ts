export interface Fact {
  label: string;
  value: string;
  note?: string;
  /** No longer true, so struck through. */
  isOutdated?: boolean;
}

/** What a mail says, in plain strings. Its text and HTML both come from this. */
export interface Letter {
  subject: string;
  heading: string;
  lead: string;
  facts?: Fact[];
  code?: string;
  action?: {label: string; url: string};
  /** Why the reader got it. */
  footnote: string;
  unsubscribeUrl?: string;
  /** Voids the secret in a letter that could not be sent. */
  revoke?(): Promise<void>;
}
