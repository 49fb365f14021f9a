export const APP_NAME = 'Bokfört';

export const BRAND = { cobalt: '#0B35C7', yellow: '#FFD400', ink: '#0C1330' } as const;

/** A torn-off receipt with a check mark, for the logo and the app's icon. */
export const MARK = {
  side: 48,
  receipt: 'M9 3h30a2 2 0 0 1 2 2v40l-5.67-4.5L29.67 45 24 40.5 18.33 45l-5.66-4.5L7 45V5a2 2 0 0 1 2-2z',
  tick: 'M14.5 21.5l6.5 6.5 12.5-13',
  tickWidth: 5,
} as const;
