import type * as en from "../en/formula";

export const formula: typeof en.formula = {
  preview: "ऐसा दिखेगा",
  insertSymbol: "{{name}} जोड़ें",
  symbols: {
    formula: "सूत्र",
    fraction: "भिन्न",
    power: "घात",
    subscript: "पादांक",
    squareRoot: "वर्गमूल",
    powerOfTen: "दस की घात",
    vector: "सदिश",
    degree: "डिग्री",
    theta: "थीटा",
    pi: "पाई",
    omega: "ओमेगा",
    alpha: "अल्फ़ा",
    lambda: "लैम्डा",
    mu: "म्यू",
    rho: "रो",
    epsilon: "एप्सिलॉन",
    delta: "डेल्टा",
    ohm: "ओम",
    plusMinus: "धन या ऋण",
    integral: "समाकल",
    infinity: "अनंत",
  },
};
