import {
  formatExactMoney,
  formatMoneyRange,
} from "@doorstep/domain/money-format";
import type { CentsRange } from "@doorstep/domain/quotes";
import { readBody } from "../../../api-client";
import { api } from "./api";

const { currency } = await readBody(api.GET("/v1/public/catalog"));

const timeFormat = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

export const { locale } = timeFormat.resolvedOptions();

export function formatAmount(cents: number): string {
  return formatExactMoney(cents, { currency, locale });
}

export function formatPriceRange({ minCents, maxCents }: CentsRange): string {
  return formatMoneyRange(minCents, maxCents, { currency, locale });
}

export function formatTime(time: string): string {
  return timeFormat.format(new Date(time));
}

export function formatTimeRange(start: string, end: string): string {
  return timeFormat.formatRange(new Date(start), new Date(end));
}

export function formatBusinessCount(count: number): string {
  return count === 1 ? "1 business" : `${count} businesses`;
}
