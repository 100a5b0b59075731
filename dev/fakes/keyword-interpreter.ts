import { TRADES, type Trade } from "@doorstep/domain/catalog";
import type {
  ImageInterpreter,
  InterpreterInput,
} from "@doorstep/server/ports/image-interpreter";
import {
  KEYWORD_RULES,
  TRADE_PATTERNS,
  type KeywordRule,
} from "./keyword-table";

const CONFIDENCE = {
  clearJob: 0.82,
  tiedTrades: 0.5,
  tradeOnly: 0.45,
  noKeyword: 0.1,
};

interface TradeScore {
  trade: Trade;
  rule: KeywordRule | undefined;
  score: number;
}

function scoreTrade(trade: Trade, description: string): TradeScore {
  const matchKeyword = (pattern: RegExp): string =>
    new RegExp(`\\b(?:${pattern.source})`).exec(description)?.[0] ?? "";
  const rule = KEYWORD_RULES[trade].find(({ pattern }) =>
    matchKeyword(pattern),
  );

  // A longer match is more specific: "dishwasher" outweighs "leak".
  const ruleScore = rule
    ? 10 + Math.min(10, matchKeyword(rule.pattern).length)
    : 0;

  return {
    trade,
    rule,
    score: ruleScore + (matchKeyword(TRADE_PATTERNS[trade]) ? 8 : 0),
  };
}

/** Interprets the description by keywords and ignores the photos. */
export class KeywordInterpreter implements ImageInterpreter {
  interpretJob(input: InterpreterInput): Promise<unknown> {
    const description = input.description
      .toLowerCase()
      .replaceAll("’", "'")
      .replace(/\s+/g, " ");
    const [best, runnerUp] = TRADES.map((trade) =>
      scoreTrade(trade, description),
    )
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score);

    if (!best?.rule) {
      return Promise.resolve({
        trade: best?.trade ?? "general_contracting",
        issue: "general work",
        confidence: best ? CONFIDENCE.tradeOnly : CONFIDENCE.noKeyword,
        estHours: 1,
      });
    }

    return Promise.resolve({
      trade: best.trade,
      issue: best.rule.issue,
      confidence:
        runnerUp?.score === best.score
          ? CONFIDENCE.tiedTrades
          : CONFIDENCE.clearJob,
      estHours: best.rule.estHours,
      jobTypes: [best.rule.jobType],
    });
  }
}
