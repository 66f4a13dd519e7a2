// Derived from confusables.txt 13.0 of Unicode's UTS #39. Copyright Unicode, Inc., under the Unicode licence.
// look-alikes.test.ts derives the groups again. Changing them changes stored keys: raise the server's KEY_FORMAT.

/** Capitals and caseless letters that look the same. A group has one letter of each script, so no alphabet loses one. */
const ACROSS_SCRIPTS = `
  AΑАᎪ BΒВᏴ CСⲤᏟ DᎠ EΕЕᎬ FϜ GԌᏀ HΗНⲎᎻ IΙІⲒ JͿЈᎫ KΚКⲔᏦ LⳐᏞ MΜМⲘᎷ NΝⲚ OΟОՕⲞ PΡРⲢᏢ
  RᎡ SЅՏᏕ TΤТⲦᎢ UՍ VѴᏙ WԜᎳ XΧХⲬ YΥУⲨᎩ ZΖᏃ ÀᾺ ÁΆ ÄӒ ÆӔ ÈῈЀ ÉΈ ËЁ
  ÌῚ ÍΊ ÏΪЇ ÒῸ ÓΌ ÖӦ ÝΎ ÞϷ ĀᾹ ĂᾸӐ ĔӖ ĪῙ ĬῘ ŸΫӰ ƂБ ƄЬᏏ
  ƆϽ ƏӘ ƐԐᏋ ƟΘѲᎾ ƧꙄϨ ƩΣ ƷЗⳌ ǶԊ ȲῩӮ ɁᎮ ɄᏌ ɅΛЛ ɎҰ ⱵͰᎨ ͶИ ΓГⲄᎱ
  ΔⲆ ΠПⲠ ΦФՓⲪ ΨѰⲮ ꜾϿ ꞒЄⲈ ḰЌ ῨЎ ШⲼ ѠᏇ ⱩҚ ꝀҞ ⱧҢ จຈ บບ ปປ
  ฝຝ พພ ฟຟ ยຍ ꟷ一 ⳒᏮ ỲῪ Ⳇノ丿 ꝮⳊ へヘ べベ ぺペ イ亻 エ工 カ力 タ夕
  ト卜 ニ二 ハ八 ロ口 ꞶꙌ ꝎꚘ`;

/** Forms of one letter on Arabic, Persian, Urdu and Kurdish keyboards, such as heh, kaf and yeh. */
const WITHIN_ARABIC = `
  \u0647\u06be\u06c1\u06d5 \u0629\u06c3 \u0641\u06a7 \u0643\u06a9\u06aa \u0648\u08b1
  \u0649\u064a\u066e\u06ba\u06cc\u06d2\u08bd \u066f\u06a1\u08bb\u08bc
  \u067b\u06d0 \u06ac\u0762 \u06af\u08b0 \u0754\u0767\u08a9`;

const FIRST_OF_GROUP = new Map(
  `${ACROSS_SCRIPTS} ${WITHIN_ARABIC}`
    .trim()
    .split(/\s+/)
    .flatMap((group) => [...group].map((letter) => [letter, group.charAt(0)])),
);

/** Writes capitals that look the same as one letter: Cyrillic ВС and Latin BC both give BC. Digits never change. */
export const unifyLookAlikes = (capitals: string) =>
  capitals.replace(/[^ -~]/g, (letter) => FIRST_OF_GROUP.get(letter) ?? letter);
