import { createChapter, defineChoice, defineNumeric } from "./questionBuilders";

const tex = String.raw;

export const INCLINE_FIGURE = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="400" viewBox="0 0 480 200">
  <g fill="none" stroke="#1b2038" stroke-width="2.5" stroke-linejoin="round" stroke-linecap="round">
    <path d="M90 50 V180 H390 Z"/>
    <circle cx="180" cy="58.5" r="28"/>
    <path d="M224 62 L284 88 M269 89 L284 88 L275 76"/>
    <path d="M335 180 A55 55 0 0 1 339.5 158"/>
  </g>
  <g fill="#1b2038" font-family="serif" font-style="italic" font-size="22" text-anchor="middle">
    <text x="180" y="65">m</text><text x="298" y="98">a</text><text x="320" y="174">θ</text>
  </g>
</svg>`;

/** The first question shows `INCLINE_FIGURE`, uploaded as `imageKey`. */
export function createRotationQuestions(imageKey: string) {
  const rollingSphere = defineChoice(
    tex`A solid sphere of mass $m$ and moment of inertia $I = \frac25 mR^2$ rolls without slipping down an incline of angle $\theta$. What is the acceleration of its centre?`,
    [
      tex`$g\sin\theta$`,
      tex`$\frac57 g\sin\theta$`,
      tex`$\frac23 g\sin\theta$`,
      tex`$\frac25 g\sin\theta$`,
    ],
    "B",
    tex`Along the incline, $mg\sin\theta - f = ma$. About the centre, $fR = Ia/R$. So $$a = \frac{g\sin\theta}{1 + I/mR^2} = \frac57 g\sin\theta$$`,
  );
  return createChapter("Rotational motion", [
    { ...rollingSphere, imageKey },
    defineNumeric(
      tex`A torque of 5 N m acts on a wheel with $I = 2\,\mathrm{kg\,m^2}$. Find its angular acceleration in $\mathrm{rad/s^2}$.`,
      "2.5",
      tex`$\alpha = \tau / I = 2.5$.`,
    ),
    defineChoice(
      "A spinning skater pulls in her arms. Which of these increase?",
      ["Angular momentum", "Angular speed", "Moment of inertia", "Kinetic energy"],
      "BD",
      tex`$L = I\omega$ stays the same while $I$ falls, so $\omega$ and $L^2/2I$ rise.`,
    ),
    defineChoice(
      "What is the moment of inertia of a rod of mass $M$ and length $L$ about a perpendicular axis through one end?",
      ["$ML^2/12$", "$ML^2/4$", "$ML^2/3$", "$ML^2/2$"],
      "C",
      "By the parallel axis theorem, it is $ML^2/12 + ML^2/4$.",
    ),
    defineNumeric(
      "Masses of 1 kg and 3 kg are 2 m apart. How many metres from the lighter one is their centre of mass?",
      "1.5",
      tex`$x = \frac{3 \times 2}{1 + 3} = 1.5$ m.`,
    ),
    defineChoice(
      "A ring, a disc and a solid sphere roll from rest down the same slope. Which arrives first?",
      ["The ring", "The disc", "The sphere", "All together"],
      "C",
      "The sphere has the smallest $I/mR^2$.",
    ),
    defineChoice(
      "A wheel rolls without slipping at speed $v$. How fast does its top point move?",
      ["0", "$v$", tex`$\sqrt2 v$`, "$2v$"],
      "D",
      tex`Translation and rotation add there: $v + \omega R = 2v$.`,
    ),
    defineNumeric(
      tex`A fan slows uniformly from 30 rad/s to rest in 12 s. Find its angular acceleration in $\mathrm{rad/s^2}$.`,
      "-2.5",
      tex`$\alpha = (0 - 30)/12 = -2.5$.`,
    ),
  ]);
}
