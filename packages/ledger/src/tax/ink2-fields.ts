import type { Phrase } from '../phrase.ts';
import type { Side } from '../report/statement.ts';
import type { FormField } from './form.ts';

// Form SKV 2002 with its two appendices. These fields are keyed by code, since one printed field can have two.

export interface CodedField extends FormField {
  readonly code: number;
  /** On INK2R, the side that it shows as positive. On INK2S, `credit` raises the surplus. */
  readonly side: Side;
}

type Row = readonly [name: string, code: number, label: string, side?: Side];

function fields(usual: Side, rows: readonly Row[]): CodedField[] {
  return rows.map(([name, code, label, side = usual]) => ({ name, code, label, side }));
}

/** A field that has one code for a net income and another for a net cost. */
function either(name: string, income: number, cost: number, label: string): Row[] {
  return [
    [name, income, `${label} (+)`, 'credit'],
    [name, cost, `${label} (−)`, 'debit'],
  ];
}

const ASSETS = fields('debit', [
  ['2.1', 7201, 'Koncessioner, patent, licenser, varumärken, hyresrätter, goodwill m.m.'],
  ['2.2', 7202, 'Förskott avseende immateriella anläggningstillgångar'],
  ['2.3', 7214, 'Byggnader och mark'],
  ['2.4', 7215, 'Maskiner, inventarier och övriga materiella anläggningstillgångar'],
  ['2.5', 7216, 'Förbättringsutgifter på annans fastighet'],
  ['2.6', 7217, 'Pågående nyanläggningar och förskott'],
  ['2.7', 7230, 'Andelar i koncernföretag'],
  ['2.8', 7231, 'Andelar i intresseföretag och gemensamt styrda företag'],
  ['2.9', 7233, 'Ägarintressen i övriga företag och andra långfristiga värdepapper'],
  ['2.10', 7232, 'Fordringar hos koncern-, intresse- och gemensamt styrda företag'],
  ['2.11', 7234, 'Lån till delägare eller närstående'],
  ['2.12', 7235, 'Andra långfristiga fordringar'],
  ['2.13', 7241, 'Råvaror och förnödenheter'],
  ['2.14', 7242, 'Varor under tillverkning'],
  ['2.15', 7243, 'Färdiga varor och handelsvaror'],
  ['2.16', 7244, 'Övriga lagertillgångar'],
  ['2.17', 7245, 'Pågående arbeten för annans räkning'],
  ['2.18', 7246, 'Förskott till leverantörer'],
  ['2.19', 7251, 'Kundfordringar'],
  ['2.20', 7252, 'Fordringar hos koncern-, intresse- och gemensamt styrda företag'],
  ['2.21', 7261, 'Övriga fordringar'],
  ['2.22', 7262, 'Upparbetad men ej fakturerad intäkt'],
  ['2.23', 7263, 'Förutbetalda kostnader och upplupna intäkter'],
  ['2.24', 7270, 'Andelar i koncernföretag'],
  ['2.25', 7271, 'Övriga kortfristiga placeringar'],
  ['2.26', 7281, 'Kassa, bank och redovisningsmedel'],
]);

const EQUITY_AND_DEBTS = fields('credit', [
  ['2.27', 7301, 'Bundet eget kapital'],
  ['2.28', 7302, 'Fritt eget kapital'],
  ['2.29', 7321, 'Periodiseringsfonder'],
  ['2.30', 7322, 'Ackumulerade överavskrivningar'],
  ['2.31', 7323, 'Övriga obeskattade reserver'],
  ['2.32', 7331, 'Avsättningar för pensioner enligt tryggandelagen'],
  ['2.33', 7332, 'Övriga avsättningar för pensioner'],
  ['2.34', 7333, 'Övriga avsättningar'],
  ['2.35', 7350, 'Obligationslån'],
  ['2.36', 7351, 'Långfristig kontokredit'],
  ['2.37', 7352, 'Övriga långfristiga skulder till kreditinstitut'],
  ['2.38', 7353, 'Långfristiga skulder till koncern-, intresse- och gemensamt styrda företag'],
  ['2.39', 7354, 'Övriga långfristiga skulder'],
  ['2.40', 7360, 'Kontokredit'],
  ['2.41', 7361, 'Övriga skulder till kreditinstitut'],
  ['2.42', 7362, 'Förskott från kunder'],
  ['2.43', 7363, 'Pågående arbeten för annans räkning'],
  ['2.44', 7364, 'Fakturerad men ej upparbetad intäkt'],
  ['2.45', 7365, 'Leverantörsskulder'],
  ['2.46', 7366, 'Växelskulder'],
  ['2.47', 7367, 'Skulder till koncern-, intresse- och gemensamt styrda företag'],
  ['2.48', 7369, 'Övriga skulder'],
  ['2.49', 7368, 'Skatteskulder'],
  ['2.50', 7370, 'Upplupna kostnader och förutbetalda intäkter'],
]);

export const INK2R_INCOME = fields('debit', [
  ['3.1', 7410, 'Nettoomsättning', 'credit'],
  ...either('3.2', 7411, 7510, 'Förändring av lager och pågående arbete'),
  ['3.3', 7412, 'Aktiverat arbete för egen räkning', 'credit'],
  ['3.4', 7413, 'Övriga rörelseintäkter', 'credit'],
  ['3.5', 7511, 'Råvaror och förnödenheter'],
  ['3.6', 7512, 'Handelsvaror'],
  ['3.7', 7513, 'Övriga externa kostnader'],
  ['3.8', 7514, 'Personalkostnader'],
  ['3.9', 7515, 'Av- och nedskrivningar av materiella och immateriella anläggningstillgångar'],
  ['3.10', 7516, 'Nedskrivningar av omsättningstillgångar utöver normala nedskrivningar'],
  ['3.11', 7517, 'Övriga rörelsekostnader'],
  ...either('3.12', 7414, 7518, 'Resultat från andelar i koncernföretag'),
  ...either('3.13', 7415, 7519, 'Resultat från andelar i intresseföretag'),
  ...either('3.14', 7423, 7530, 'Resultat från övriga företag som det finns ett ägarintresse i'),
  ...either('3.15', 7416, 7520, 'Resultat från övriga finansiella anläggningstillgångar'),
  ['3.16', 7417, 'Övriga ränteintäkter och liknande resultatposter', 'credit'],
  ['3.17', 7521, 'Nedskrivningar av finansiella anläggningstillgångar och kortfristiga placeringar'],
  ['3.18', 7522, 'Räntekostnader och liknande resultatposter'],
  ['3.19', 7524, 'Lämnade koncernbidrag'],
  ['3.20', 7419, 'Mottagna koncernbidrag', 'credit'],
  ['3.21', 7420, 'Återföring av periodiseringsfond', 'credit'],
  ['3.22', 7525, 'Avsättning till periodiseringsfond'],
  ...either('3.23', 7421, 7526, 'Förändring av överavskrivningar'),
  ...either('3.24', 7422, 7527, 'Övriga bokslutsdispositioner'),
  ['3.25', 7528, 'Skatt på årets resultat'],
]);

export const INK2R_RESULT = fields('credit', [
  ['3.26', 7450, 'Årets resultat, vinst'],
  ['3.27', 7550, 'Årets resultat, förlust', 'debit'],
]);

export const INK2R_SECTIONS: readonly (readonly [Phrase, readonly CodedField[]])[] = [
  [{ sv: 'INK2R: tillgångar', en: 'INK2R: assets' }, ASSETS],
  [{ sv: 'INK2R: eget kapital och skulder', en: 'INK2R: equity and debts' }, EQUITY_AND_DEBTS],
  [{ sv: 'INK2R: resultaträkning', en: 'INK2R: income statement' }, [...INK2R_INCOME, ...INK2R_RESULT]],
];

/** These three follow from INK2R and cannot be typed. */
export const INK2S_BOOKED = fields('credit', [
  ['4.1', 7650, 'Årets resultat, vinst'],
  ['4.2', 7750, 'Årets resultat, förlust', 'debit'],
  ['4.3a', 7651, 'Skatt på årets resultat'],
]);

export const INK2S_ADJUSTMENTS = fields('credit', [
  ['4.3b', 7652, 'Nedskrivning av finansiella tillgångar'],
  ['4.3c', 7653, 'Andra bokförda kostnader som inte ska dras av'],
  ['4.4b', 7764, 'Kostnader som inte bokförts men som ska dras av', 'debit'],
  ['4.5b', 7753, 'Skattefri utdelning', 'debit'],
  ['4.5c', 7754, 'Andra bokförda intäkter som inte ska tas upp', 'debit'],
  ['4.6a', 7654, 'Schablonintäkt på periodiseringsfonder'],
  ['4.6e', 7665, 'Andra intäkter som inte bokförts men som ska tas upp'],
  ['4.14a', 7763, 'Outnyttjat underskott från förra året', 'debit'],
]);

export const INK2S_OUTCOME = fields('credit', [
  ['4.15', 7670, 'Överskott'],
  ['4.16', 7770, 'Underskott', 'debit'],
]);

export const INK2_PENSION_BASE: CodedField = {
  name: '1.4',
  code: 7132,
  label: 'Underlag för särskild löneskatt på pensionskostnader',
  side: 'debit',
};

export const INK2_MAIN: readonly CodedField[] = [
  { name: '1.1', code: 7104, label: 'Överskott av näringsverksamhet', side: 'credit' },
  { name: '1.2', code: 7114, label: 'Underskott av näringsverksamhet', side: 'debit' },
  INK2_PENSION_BASE,
];

export const INK2S_TICKS = { consultant: 8040, noConsultant: 8041, audited: 8044, notAudited: 8045 };
