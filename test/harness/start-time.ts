/** Friday 8 January 2027, 09:00 in New York. The clock stands still until a test moves it. */
export const START_TIME = "2027-01-08T14:00:00.000Z";
