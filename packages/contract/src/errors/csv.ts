export const CSV_ERRORS = {
  import_too_large: {
    status: 413,
    message:
      "A file can hold up to 10,000 rows and 5 MB. Split it and import each part.",
  },
  import_not_utf8: {
    status: 415,
    message:
      "This file isn't CSV in UTF-8. Open it in your spreadsheet, save it as “CSV UTF-8” and choose that copy.",
  },
  import_empty: {
    status: 400,
    message: "This file has no rows to import.",
  },
  import_invalid: {
    status: 400,
    message: "Nothing was imported. Fix the file and try again.",
  },
};
