import type { FormField } from './form.ts';

// Form SKV 2161. The codes are the same for the income years 2024 to 2026.

type Row = readonly [name: string, code: number, label: string];

function fields(rows: readonly Row[]): FormField[] {
  return rows.map(([name, code, label]) => ({ name, code, label }));
}

export const NE_ASSETS = fields([
  ['B1', 7200, 'Immateriella anläggningstillgångar'],
  ['B2', 7210, 'Byggnader och markanläggningar'],
  ['B3', 7211, 'Mark och andra tillgångar som inte får skrivas av'],
  ['B4', 7212, 'Maskiner och inventarier'],
  ['B5', 7213, 'Övriga anläggningstillgångar'],
  ['B6', 7240, 'Varulager'],
  ['B7', 7250, 'Kundfordringar'],
  ['B8', 7260, 'Övriga fordringar'],
  ['B9', 7280, 'Kassa och bank'],
]);

export const NE_EQUITY: FormField = { name: 'B10', code: 7300, label: 'Eget kapital' };

export const NE_DEBTS = fields([
  ['B11', 7320, 'Obeskattade reserver'],
  ['B12', 7330, 'Avsättningar'],
  ['B13', 7380, 'Låneskulder'],
  ['B14', 7381, 'Skatteskulder'],
  ['B15', 7382, 'Leverantörsskulder'],
  ['B16', 7383, 'Övriga skulder'],
]);

/** The one field on page 1 that no account feeds. */
export const NE_BENEFITS: FormField = { name: 'R3', code: 7402, label: 'Bil- och bostadsförmån m.m.' };

export const NE_INCOME: readonly FormField[] = [
  { name: 'R1', code: 7400, label: 'Försäljning och utfört arbete samt övriga momspliktiga intäkter' },
  { name: 'R2', code: 7401, label: 'Momsfria intäkter' },
  NE_BENEFITS,
  { name: 'R4', code: 7403, label: 'Ränteintäkter m.m.' },
];

export const NE_COSTS = fields([
  ['R5', 7500, 'Varor, material och tjänster'],
  ['R6', 7501, 'Övriga externa kostnader'],
  ['R7', 7502, 'Anställd personal'],
  ['R8', 7503, 'Räntekostnader m.m.'],
  ['R9', 7504, 'Av- och nedskrivningar byggnader och markanläggningar'],
  ['R10', 7505, 'Av- och nedskrivningar maskiner, inventarier och immateriella tillgångar'],
]);

export const NE_RESULT: FormField = { name: 'R11', code: 7440, label: 'Bokfört resultat' };

/** A step on page 2: an amount that is added or taken away, or the running sum so far. */
export interface NeStep extends FormField {
  readonly effect: '+' | '-' | '=';
}

const STEPS: readonly (readonly [name: string, code: number | undefined, effect: NeStep['effect'], label: string])[] = [
  ['R12', 7600, '=', 'Bokfört resultat'],
  ['R13', 7601, '+', 'Bokförda kostnader som inte ska dras av'],
  ['R14', 7700, '-', 'Bokförda intäkter som inte ska tas upp'],
  ['R15', 7602, '+', 'Intäkter som inte bokförts men som ska tas upp'],
  ['R16', 7701, '-', 'Kostnader som inte bokförts men som ska dras av'],
  ['R17', undefined, '=', 'Sammanlagt resultat av verksamheten'],
  ['R18', 7702, '-', 'Gemensam verksamhet: annans överskott eller din del av underskott'],
  ['R19', 7603, '+', 'Gemensam verksamhet: annans underskott eller din del av överskott'],
  ['R20+', 7614, '+', 'Din andel som medhjälpande make'],
  ['R20-', 7703, '-', 'Andel till medhjälpande make'],
  ['R21', undefined, '=', 'Min andel av resultatet'],
  ['R22', 7704, '-', 'Övriga skattemässiga justeringar, kostnader'],
  ['R23', 7604, '+', 'Övriga skattemässiga justeringar, intäkter'],
  ['R24', 7705, '-', 'Outnyttjat underskott från förra året'],
  ['R25', 7706, '-', 'Skogsavdrag eller substansminskningsavdrag'],
  ['R26', 7605, '+', 'Återförda värdeminskningsavdrag vid försäljning av fastighet'],
  ['R27', 7606, '+', 'Uttag från skogskonto eller upphovsmannakonto'],
  ['R28', 7707, '-', 'Insättning på skogskonto eller upphovsmannakonto'],
  ['R29', undefined, '=', 'Resultat före räntefördelning'],
  ['R30', 7708, '-', 'Positiv räntefördelning'],
  ['R31', 7607, '+', 'Negativ räntefördelning'],
  ['R32', 7608, '+', 'Återföring av periodiseringsfond'],
  ['R33', undefined, '=', 'Resultat före avsättning till periodiseringsfond'],
  ['R34', 7709, '-', 'Avsättning till periodiseringsfond'],
  ['R35', undefined, '=', 'Resultat före ökning av expansionsfond'],
  ['R36', 7710, '-', 'Ökning av expansionsfond'],
  ['R37', 7609, '+', 'Minskning av expansionsfond'],
  ['R38', 7711, '-', 'Egna pensionspremier'],
  ['R39', 7712, '-', 'Särskild löneskatt på egna pensionspremier'],
  ['R40', 7610, '+', 'Förra årets avdrag för egenavgifter'],
  ['R41', 7713, '-', 'Påförda egenavgifter för förra året'],
  ['R42', undefined, '=', 'Resultat före avdrag för egenavgifter'],
  ['R43', 7714, '-', 'Årets avdrag för egenavgifter'],
  ['R44', 7611, '+', 'Sjukpenning'],
  ['R45', 7612, '+', 'Underskott som dras av mot annan inkomst'],
  ['R46', 7613, '+', 'Underskott som dras av i kapital'],
];

export const NE_STEPS: readonly NeStep[] = STEPS.map(([name, code, effect, label]) => ({ name, code, effect, label }));

export const NE_SURPLUS: FormField = { name: 'R47', code: 7630, label: 'Överskott' };
export const NE_DEFICIT: FormField = { name: 'R48', code: 7730, label: 'Underskott' };

/** Facts beside the amounts. */
export const NE_CODES = { business: 7020, passive: 7021, fullClosing: 7023, consultant: 8046, noConsultant: 8047 };
