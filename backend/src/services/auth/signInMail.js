const WORDING = {
  en: (code) => ({
    subject: `${code} is your Pahiya sign-in code`,
    text: `Your Pahiya sign-in code is ${code}.\n\nIt works once, for 10 minutes. Do not share it with anyone.\nIf you did not ask for it, you can ignore this mail.\n`,
  }),
  hi: (code) => ({
    subject: `${code} आपका पहिया साइन-इन कोड है`,
    text: `आपका पहिया साइन-इन कोड ${code} है।\n\nयह 10 मिनट तक, सिर्फ़ एक बार चलेगा। इसे किसी को न बताएँ।\nअगर आपने कोड नहीं माँगा था, तो इस मेल को अनदेखा कर दें।\n`,
  }),
};

export const signInMail = (to, code, language) => ({ to, ...WORDING[language](code) });
