interface DemoRating {
  stars: number;
  comment?: string;
}

/** What homeowners say of a business. The texts suit any trade. */
// prettier-ignore
export const BUSINESS_RATINGS: DemoRating[] = [
  { stars: 5, comment: "On time, explained everything, and the bill matched the quote." },
  { stars: 5, comment: "Booked within half an hour of posting. Tidy, friendly and quick." },
  { stars: 4, comment: "Good work. Ran a little late, but messaged ahead to say so." },
  { stars: 5 },
  { stars: 5, comment: "Showed me the cheaper option instead of selling me the big one. That earns my next call." },
  { stars: 5, comment: "Put down drop cloths without being asked and left no trace." },
  { stars: 4 },
  { stars: 5, comment: "Two other companies never called back. These folks just showed up and got it done." },
  { stars: 5, comment: "Patient with my many questions, and with my dog." },
  { stars: 3, comment: "The work is fine, but it came in at the top of the range." },
  { stars: 5, comment: "Fair price and no surprises." },
  { stars: 5, comment: "Had everything they needed on the van. Done before my coffee got cold." },
  { stars: 4, comment: "Solid job, and easy to pay from my phone." },
  { stars: 5 },
  { stars: 5, comment: "Our house is a hundred years old and nothing fazed them." },
  { stars: 5, comment: "I arranged this for my mother and they were so kind to her. Thank you." },
  { stars: 4, comment: "Careful and polite. I would have liked an earlier slot." },
  { stars: 5, comment: "Clear about the cost before starting. Would book again." },
  { stars: 5, comment: "Checked everything twice before leaving. Real pros." },
  { stars: 5 },
  { stars: 5, comment: "Sent a message when they set off and arrived to the minute." },
  { stars: 4, comment: "Took a bit longer than planned, but the result is great." },
  { stars: 5, comment: "Already gave their name to two neighbors." },
];

export const CLIENT_RATINGS: DemoRating[] = [
  { stars: 5, comment: "Clear photos, and the work area was ready for us." },
  { stars: 5 },
  { stars: 5, comment: "Friendly, and paid right away." },
  { stars: 4, comment: "Parking was tight. Otherwise an easy visit." },
  { stars: 5 },
];
