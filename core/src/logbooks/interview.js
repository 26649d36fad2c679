/**
 * @typedef {object} Question
 * @property {string} id The key of its answer.
 * @property {{ value: string | number }[]} options The likeliest first.
 * @property {boolean} [takesNumber] Any number above 0 answers it too.
 * @property {string | number} [answer]
 */

/** `ask(id, options)` gives the answer, or for now the first option. `results()` lists what was asked. */
export function createInterview(answers) {
  const asked = new Map();

  function ask(id, choices, about) {
    if (!asked.has(id)) {
      const given = answers?.[id];
      const options = choices.map((choice) => (typeof choice === 'object' ? choice : { value: choice }));
      const isValid =
        options.some(({ value }) => value === given) || (about?.takesNumber && Number.isFinite(given) && given > 0);
      asked.set(id, { id, options, ...about, answer: isValid ? given : undefined });
    }
    const { answer, options } = asked.get(id);
    return answer ?? options[0].value;
  }

  const results = () => ({
    asked: [...asked.values()],
    questions: [...asked.values()].filter(({ answer }) => answer === undefined),
  });
  return { answers: answers ?? {}, ask, results };
}
