import { checkYear } from '@bookkeeping/ledger/fiscal-year';
import { createCompany } from '@bookkeeping/workflows/companies';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCompanyFields } from '../../company/fields';
import { useCompanyStrings } from '../../company/strings';
import { useOpenBooks, useSession } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useLanguage, usePhrase } from '../../language/language';
import { Slot, useParts } from '../../navigation/registry';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { FormChoice, FormDateField, FormField, FormToggle } from '../../ui/form';
import { Fill, Inline, useLayout } from '../../ui/layout';
import { APP_NAME } from '../../ui/mark';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useStrings } from './strings';
import { toCompany, useOnboardingForm } from './use-onboarding-form';
import { WelcomePanel, WelcomeSign } from './welcome';

function LanguageButton(): ReactElement {
  const t = useStrings();
  const other = useLanguage() === 'sv' ? 'en' : 'sv';
  const change = useAction(useSession().setLanguage);
  return <Button kind="plain" label={t('otherLanguage')} onPress={() => change.run(other)} />;
}

export function OnboardingScreen(): ReactElement {
  const t = useStrings();
  const words = useCompanyStrings();
  const say = usePhrase();
  const session = useSession();
  const first = !useOpenBooks();
  const beside = useLayout().rail && first;
  const otherWays = useParts('onboarding').length > 0;
  const { control, handleSubmit, formState } = useOnboardingForm();
  const [form, vatRegistered] = useWatch({ control, name: ['form', 'vatRegistered'] });
  const fields = useCompanyFields(form);
  const markSaved = useLeaveGuard(!first && formState.isDirty);
  const begin = useAction(
    handleSubmit(async (values) => {
      const books = await createCompany(session.library, toCompany(values), { start: values.start, end: values.end });
      markSaved();
      await session.openCompany(books.companyId);
    }),
    { inline: true },
  );

  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {beside && <WelcomePanel />}
      <Screen
        title={first ? (beside ? t('welcome') : APP_NAME) : t('another')}
        actions={first && <LanguageButton />}
        sign={first && !beside && <WelcomeSign />}
        footer={
          <>
            {begin.error && <Notice kind="fault">{begin.error}</Notice>}
            <Button kind="go" label={t('begin')} busy={begin.busy} onPress={begin.run} />
          </>
        }
      >
        <Section title={t('company')} spaced>
          <FormChoice
            control={control}
            name="form"
            label={words('form')}
            options={[
              { value: 'sole', label: words('sole') },
              { value: 'ab', label: words('ab') },
            ]}
          />
          <FormField control={control} name="name" {...fields.name} />
          <FormField control={control} name="orgNumber" required {...fields.orgNumber} />
          <FormField control={control} name="contact" {...fields.contact} />
        </Section>
        <Section title={t('fiscalYear')} spaced>
          <Inline wrap gap="m" align="flex-start">
            <Fill min={156}>
              <FormDateField control={control} name="start" label={t('start')} required />
            </Fill>
            <Fill min={156}>
              <FormDateField
                control={control}
                name="end"
                label={t('end')}
                required
                validate={(end, values) => {
                  const refusal = values.start && checkYear({ start: values.start, end }, values.form);
                  return refusal ? say(refusal.phrase) : undefined;
                }}
              />
            </Fill>
          </Inline>
          <Text variant="small" tone="muted">
            {t('yearHelp')}
          </Text>
        </Section>
        <Section title={words('vat')} spaced>
          <FormToggle control={control} name="vatRegistered" label={words('vatRegistered')} />
          {vatRegistered && <FormChoice control={control} name="vatPeriod" {...fields.vatPeriod} />}
          <FormChoice control={control} name="method" {...fields.method} />
        </Section>
        {otherWays && (
          <Section title={t('otherWays')}>
            <Slot name="onboarding" />
          </Section>
        )}
      </Screen>
    </View>
  );
}
