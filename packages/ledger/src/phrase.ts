export type Language = 'sv' | 'en';

/** Words that a rule gives to people, so that the app, a PDF and the command line say the same. */
export type Phrase = Readonly<Record<Language, string>>;
