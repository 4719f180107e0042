import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Section } from '../../components/Section';

interface ChoiceQuestionProps<Answer> {
  title: string;
  choices: { answer: Answer; title: string; subtitle: string }[];
  answer: Answer | null;
  onChange: (answer: Answer) => void;
}

export function ChoiceQuestion<Answer extends string | number>({
  title,
  choices,
  answer,
  onChange,
}: ChoiceQuestionProps<Answer>): ReactElement {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {choices.map((choice) => (
            <ListRow
              key={choice.answer}
              role="radio"
              aria-checked={choice.answer === answer}
              title={choice.title}
              subtitle={choice.subtitle}
              leading={<RadioMark isChecked={choice.answer === answer} />}
              onPress={() => onChange(choice.answer)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
