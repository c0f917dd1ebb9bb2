import { expect, it } from "vitest";

import { findDueDate } from "./findDueDate";

// A Wednesday.
const CAPTURED_AT = Date.parse("2027-02-10T11:00");

it.each([
  ["Return the form by 14 March", "2027-03-14T09:00"],
  ["call the plumber tomorrow", "2027-02-11T09:00"],
  ["Post it today", "2027-02-10T18:00"],
  ["Dentist on Friday at 3", "2027-02-12T15:00"],
  ["Flight on Friday at 05:40", "2027-02-12T05:40"],
  ["Renew it by 3 January", "2028-01-03T09:00"],
  ["Issued 2 February 2027, pay by 1 March 2027", "2027-03-01T09:00"],
])("reads the due date in %j", (text, expected) => {
  expect(findDueDate(text, CAPTURED_AT, true)).toBe(Date.parse(expected));
});

it.each([
  [true, "2027-04-03T09:00"],
  [false, "2027-03-04T09:00"],
])("reads 03/04 with isDayFirst=%s", (isDayFirst, expected) => {
  expect(findDueDate("Pay by 03/04/2027", CAPTURED_AT, isDayFirst)).toBe(Date.parse(expected));
});

it.each(["Buy sun cream", "Take 5 ml for 7 days", "Paid on 2 February 2027", "Ask May about it"])(
  "finds no due date in %j",
  (text) => {
    expect(findDueDate(text, CAPTURED_AT, true)).toBeNull();
  },
);
