import { appendSuggestion } from "./suggestions";

test.each([
  ["  ", "Dead pixel"],
  ["Burn-in ", "Burn-in, Dead pixel"],
  ["Burn-in.", "Burn-in. Dead pixel"],
  ["Dead pixel at the top", "Dead pixel at the top"],
])("turns the note %j into %j", (note, expected) => {
  expect(appendSuggestion(note, "Dead pixel", ", ")).toBe(expected);
});
