import { KeywordInterpreter } from "../../dev/fakes/keyword-interpreter";

/** Returns the reply that a test set for a description, and otherwise interprets by keywords. */
export class ScriptedInterpreter extends KeywordInterpreter {
  repliesByDescription = new Map();

  async interpretJob(input) {
    return (
      this.repliesByDescription.get(input.description) ??
      super.interpretJob(input)
    );
  }
}
