import { describe, expect, it } from "vitest";

import { buildNotes, searchContents, sliceRanges } from "../../../tests/support/searchIndex";
import { BLOCK_LENGTH, findMatchRanges } from "./findMatchRanges";

// [rule, query, the original characters that it matches, the text around them with "_" as their placeholder]
const MATCHES = [
  ["case", "PASSPORT", "Passport", "_ renewal"],
  ["accents", "cafe", "Café", "the _"],
  ["accents in the query only", "résumé", "resume", "my _"],
  ["decomposed accents", "josé", "Jose\u0301", "ask _ first"],
  ["stacked accents and a stroke", "duong", "Đường", "_ 5"],
  ["a slashed letter", "tromso", "Tromsø", "fly to _"],
  ["sharp s", "strasse", "Straße", "Lange _ 4"],
  ["Turkish capital I", "izmir", "İzmir", "İİ _"],
  ["Turkish dotless i", "ISIK", "ışık", "_"],
  ["Greek final sigma", "ΟΔΟΣ", "οδός", "η _"],
  ["Cyrillic io", "елка", "Ёлка", "_ в школе"],
  ["a ligature", "certificate", "certiﬁcate", "birth _"],
  ["a letter pair", "soeur", "sœur", "ma _"],
  ["full-width characters", "ab12", "ＡＢ１２", "番号_です"],
  ["Arabic vowel points", "مدرسة", "مَدْرَسَة", "في _"],
  ["Arabic digits", "250", "٢٥٠", "_ ريال"],
  ["Hebrew vowel points", "שלום", "שָׁלוֹם", "_"],
  ["Devanagari", "किताब", "किताब", "नई _ लाओ"],
  ["a missing apostrophe", "dont", "don’t", "_ forget"],
  ["an added apostrophe", "children's", "Childrens", "_ ward"],
  ["the owner in a possessive", '"mum"', "Mum", "_'s tablets"],
  ["a word after an elision", "ecole", "école", "à l’_"],
  ["a line-break hyphen", "mortgage", "mort-\r\n  gage", "the _ offer"],
  ["a hyphenated word across lines", "follow-up", "follow-\nup", "a _ visit"],
  ["a soft hyphen", "vaccination", "vac\u00ADci\u00ADna\u00ADtion", "_"],
  ["a soft hyphen at a line end", "vaccination", "vacci\u00AD\nnation", "_"],
  ["a hyphenated word typed as one", "wifi", "Wi-Fi", "_ code"],
  ["one word typed with a hyphen", "e-mail", "email", "send an _"],
  ["two words typed with a hyphen", "check-up", "check up", "dental _"],
  ["a part of a hyphenated word", "law", "law", "mother-in-_"],
  ["an abbreviation", "usa", "U.S.A", "the _."],
  ["an underscore", "tax-return", "tax_return", "my _"],
  ["Markdown", "urgent", "urgent", "**_**"],
  ["a hash tag", "#garden", "garden", "idea #_"],
  ["a name with symbols", "c++", "C++", "a _ course"],
  ["an ampersand", "m&s", "M&S", "_ voucher"],
  ["a reference without its hyphens", "zk920417", "ZK-9204-17", "claim _"],
  ["a reference with other dashes", "ZK-9204-17", "ZK‑9204–17", "claim _"],
  ["a reference across lines", "ZK-9204-17", "ZK-9204-\n17", "claim _"],
  ["a part of a reference", "9204", "9204", "claim ZK-_-17"],
  ["an unfinished reference", "zk-92", "ZK-9204", "claim _-17"],
  ["a long identifier", "3f9a1c2e-77b0-4d1e", "3F9A1C2E-77B0-4D1E", "key _."],
  ["a phone number without its spaces", "02079460958", "020 7946 0958", "ring _"],
  ["a date with other separators", "14-03-2027", "14/03/2027", "due _"],
  ["the year of a date", "2027", "2027", "due 14.03._"],
  ["an amount", "£8.75", "8.75", "paid £_."],
  ["an amount without its pence", '"40"', "40", "paid £_.00"],
  ["a thousands separator", "1250.00", "1,250.00", "rent _"],
  ["a decimal comma", "8.75", "8,75", "_ €"],
  ["a number in a list", "15", "15", "rooms 12,_,18"],
  ["a padded hour", "9:45", "09:45", "at _am"],
  ["a unit with a space", "250mg", "250 mg", "take _"],
  ["a fraction", "1/2", "½", "_ tablet"],
  ["a superscript", "m2", "m²", "40 _"],
  ["an e-mail address", "Sam.Lee@example.org", "sam.lee@example.org", "<_>"],
  ["a domain in a URL", "example.org", "example.org", "https://www._/a?b=1"],
  ["Chinese", "好世", "好世", "你_界"],
  ["one Chinese character", "药", "药", "买_了"],
  ["Chinese across a line break", "护照", "护\n照", "我的_"],
  ["characters outside the BMP", "𠮷野", "𠮷野", "𠮷田と_家"],
  ["half-width katakana", "パスポート", "ﾊﾟｽﾎﾟｰﾄ", "_更新"],
  ["Korean with a particle", "병원", "병원", "대학_에 가다"],
  ["decomposed Korean", "병원", "병원".normalize("NFD"), "_"],
  ["Thai", "โรงเรียน", "โรงเรียน", "ไป_พรุ่งนี้"],
  ["Latin inside Chinese", "wifi", "WiFi", "家里的_密码"],
  ["mixed scripts", "wifi密码", "WiFi密码", "家里的_"],
  ["an emoji", "✈", "✈️", "Rome_"],
  ["an unfinished last word", "pres", "prescription", "collect _"],
  ["a phrase across a line break", '"sports day"', "sports\nday", "on _"],
  ["a phrase in curly quotes", "“sports day”", "Sports Day", "a day after _"],
  ["a phrase with an apostrophe", '"dont forget"', "Don't forget", "_ it"],
  ["a phrase with a line-break hyphen", '"car insurance"', "car insur-\nance", "_"],
  ["a phrase with a joined compound", '"wi-fi code"', "wifi code", "the _"],
  ["an unmatched quote mark", 'monitor"', "monitor", "new _"],
  ["an FTS5 operator", "NEAR(", "near", "park _ it"],
  ["an FTS5 column filter", "-title:^*", "title", "the _ deeds"],
];

// [rule, query, text]
const MISMATCHES = [
  ["the middle of a word", "port", "passport"],
  ["the end of a contraction", "t", "don't"],
  ["a quoted word as a prefix", '"pass"', "passport"],
  ["a quoted word with a typo", '"pasport"', "passport"],
  ["a phrase in another order", '"day sports"', "sports day"],
  ["a phrase inside longer words", '"school trip"', "preschool trips"],
  ["another reference", "ZK-9204-17", "ZK-9204-18 and ZK-1000-17"],
  ["a code as separate words", "A-12", "a 12 hour shift"],
  ["an amount as separate numbers", "8.75", "8 75"],
  ["an amount as a time", "8.45", "8:45"],
  ["a larger amount", "8.75", "18.75"],
  ["the pence of an amount", "75", "8.75"],
  ["the end of a large number", "250", "1,250"],
  ["a later time", "9:45", "19:45"],
  ["a range as one number", "34", "3-4 days"],
  ["a percentage as a prefix", "5%", "50%"],
  ["an e-mail address as separate words", "sam@example.org", "Sam, example org"],
  ["a longer e-mail address", "sam@example.org", "isam@example.org"],
  ["a name with symbols as a letter", "c++", "vitamin C"],
  ["Chinese in another order", "照护", "护照"],
  ["Japanese across punctuation", "日本", "今日、本を買う"],
  ["another Japanese voicing", "かき", "かぎ"],
  ["another Devanagari vowel", "कल", "काल"],
  ["punctuation", '"" () * -', "anything - (at all)"],
];

describe("findMatchRanges and the index", () => {
  it.each(MATCHES)("match %s", async (_, query, expectedMatch, context) => {
    const text = context.replace("_", expectedMatch);

    const results = await searchContents(buildNotes(text), query);

    expect(sliceRanges(text, findMatchRanges(text, query))).toEqual([expectedMatch]);
    expect(results).toMatchObject({ correctedQuery: null, hits: [{ matchCount: 1 }] });
  });

  it.each(MISMATCHES)("do not match %s", async (_, query, text) => {
    const results = await searchContents(buildNotes(text), query);

    expect(findMatchRanges(text, query)).toEqual([]);
    expect(results).toEqual({ hits: [], totalCount: 0, correctedQuery: null });
  });
});

describe("findMatchRanges", () => {
  it("returns every match of every word in text order", () => {
    const text = "Trip: the school trip leaves school";

    const ranges = findMatchRanges(text, "school trip");

    expect(sliceRanges(text, ranges)).toEqual(["Trip", "school", "trip", "school"]);
  });

  it.each([-12, -4, 0])("finds a phrase once at offset %i from the end of a block", (offset) => {
    const start = BLOCK_LENGTH + offset;
    const text = `${" ".repeat(start)}school trip${" ".repeat(BLOCK_LENGTH)}`;

    expect(findMatchRanges(text, '"school trip"')).toEqual([{ start, end: start + 11 }]);
  });

  it("merges matches that overlap", () => {
    expect(findMatchRanges("a school trip", '"school trip" trip')).toEqual([{ start: 2, end: 13 }]);
  });
});
