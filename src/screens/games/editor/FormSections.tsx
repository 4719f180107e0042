import { memo, useState, type ReactElement } from 'react';
import { useLocale } from '../../../components/LocaleContext';
import { parseGameForm } from '../../../domain/games/gameForm';
import type { FormSectionProps } from './formFields';
import { IdentityFields } from './IdentityFields';
import { MoreRulesFields } from './MoreRulesFields';
import { RoundFields } from './RoundFields';
import { SheetFields } from './SheetFields';
import { WinRuleFields } from './WinRuleFields';

interface FormSectionsProps extends FormSectionProps {
  gameId: string;
  showsMoreRules: boolean;
  onShowMoreRules: (isShown: boolean) => void;
}

/** Every field of the editor. Memoized, because `useForm` renders its screen twice on mounting. */
export const FormSections = memo(function FormSections({
  control,
  form,
  gameId,
  showsMoreRules,
  onShowMoreRules,
}: FormSectionsProps): ReactElement {
  useLocale();
  // The default cover depends on the name, and would flicker with each typed letter.
  const [coverName, setCoverName] = useState(form.name);
  const game = { ...parseGameForm(form), id: gameId, name: coverName };
  return (
    <>
      <IdentityFields control={control} game={game} onNameBlur={() => setCoverName(form.name)} />
      <WinRuleFields control={control} form={form} />
      <RoundFields control={control} form={form} />
      <SheetFields control={control} form={form} game={game} />
      <MoreRulesFields
        control={control}
        form={form}
        isExpanded={showsMoreRules}
        onToggle={() => onShowMoreRules(!showsMoreRules)}
      />
    </>
  );
});
