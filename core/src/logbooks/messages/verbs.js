// The words by which a message tells what happened to money, in English, Hindi and Tamil.
import { anyOf } from '../words.js';

const ADVICE_OPENING = anyOf(
  /\b(not (you|u)\b|if\b|never share|do not share|to (block|report|dispute)|for (dispute|quer|help)|t&c)/,
  /यदि|अगर /,
  /(இதை )?நீங்கள் (\S+ ){0,3}\S*ல்லை|சந்தேக|புகார/,
);
/** The bank's advice, whose verbs say nothing of the payment. */
export const ADVICE = new RegExp(`(${ADVICE_OPENING.source})[^]*`, 'i');

export const FAILED = anyOf(
  /fail|declin|unsuccess|not (been )?(success|process|complet|debit|charg)|could ?n.?t|rejected|cancell?ed|due to (insufficient|low)|असफल|विफल/,
  /अस्वीक|தோல்வி|நிராகரி|மறுக்கப்|ரத்து|ப்படவில்லை|முடியவில்லை/,
);
export const NOT_YET = anyOf(
  /\b(will|shall|to) be (auto.?)?(debit|deduct|charg|paid)|\b(is|are|now|amount|amt|payment|total|min\w*) (over)?due\b|\bdue (on|by|date)|request|scheduled|pending|pay now|\bup ?to (rs|inr|₹)|pre.?approved|\bconvert\b|\b(get|win|earn|save|enjoy) (flat )?(rs|inr|₹|\d)/,
  /देय|अनुरोध|கோரி(க்கை|யு)|செலுத்த வேண்ட/,
);
export const RETURNED = anyOf(
  /\binterest (of |inr|rs)|refund|revers(al|ed)|credited back/,
  /रि\S?फ\S?ंड|वापस|ரீஃ?பண்ட்|திரு(ப்பி|ம்ப)/,
);
export const RECHARGE = anyOf(/re-?charg|top.?up|topped|\b(re)?loaded|added to|रिचार्ज/, /ரீசார்ஜ்/);
export const RECHARGE_ADVICE =
  /(please|pls|to|kindly) recharge|recharge (now|your|soon|at|via)|रिचार्ज करें|ரீசார்ஜ் செய்(யவும்|யுங்கள்|க)/i;
export const MONEY_IN = anyOf(
  /credited|received|deposited|cash ?back|(sent|paid) (to )?you\b(?!r)|\bcr\b|जमा/,
  /क्रेडिट(?! कार्ड)|प्राप्त हु|வரவு|கிரெடிட்(?! கார்ட)|டெபாசிட்|பெறப்பட்ட|பெற்று(ள்ளீர்|க்)|அனுப்பி(யுள்ளார்|னார்)/,
);
export const MONEY_OUT = anyOf(
  /debited|\bdebit\b(?! card)|\b(paid|sent)\b(?! (to )?you\b)|spent|deducted|charged|withdrawn|transferred|fuell?ed|\bdr\b|भुगतान|डेबिट(?! कार्ड)|काटे|कटे/,
  /டெபிட்(?! கார்ட)|பற்று|பிடித்தம்|(செலுத்த|அனுப்ப|கழிக்க|எடுக்க|பிடிக்க|வசூலிக்க)ப்பட்ட|(செலுத்|அனுப்)[தப]ி(னீர்|யுள்ளீர்)|செலவ/,
);
/** Hindi and Tamil give the tense after "debit": it will be made, or you are asked to make it. */
export const STILL_TO_COME = /^\S* ?(\S+ )?(जा[एय]\S*ग|होग|होंग|करें|देय|\S*ப்படும்|செய்யவும்|ஆகும்)/;
export const PAYMENT = anyOf(
  /\b(txn|transaction|payment|purchase|used|using|swiped|toll|parking|card ending)\b/,
  /பரிவர்த்தனை/,
);
