import type { Phrase } from '@bookkeeping/ledger/phrase';

/** The fields that most firms have a use for, by NE field or INK2 code, with what to put in them. */
export const FIELD_HELP: Readonly<Record<string, Phrase>> = {
  R16: {
    sv: 'Till exempel arbetsrum hemma eller resor med egen bil, om de inte är bokförda.',
    en: 'Such as a workroom at home or trips in your own car, if they are not booked.',
  },
  R24: { sv: 'R48 på förra årets NE-bilaga.', en: "R48 on last year's NE form." },
  R40: { sv: 'R43 på förra årets NE-bilaga.', en: "R43 on last year's NE form." },
  R41: { sv: 'Står på ditt senaste slutskattebesked.', en: 'It is on your latest final tax statement.' },
  R43: { sv: 'Förslaget är det högsta tillåtna avdraget.', en: 'The proposal is the largest deduction allowed.' },
  7653: { sv: 'Till exempel representation och förseningsavgifter.', en: 'Such as entertaining and late fees.' },
  7754: { sv: 'Till exempel ränta på skattekontot.', en: 'Such as interest on the tax account.' },
  7763: { sv: 'Punkt 4.16 på förra årets INK2S.', en: "Item 4.16 on last year's INK2S." },
};
