/** A cell that has several readings. `value` is the time or the number that a choice gives. */
export interface ReadingQuestion<Answer> {
  example: string;
  choices: { answer: Answer; value: number }[];
  answer: Answer | null;
}
