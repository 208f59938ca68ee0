import { createChapter, defineChoice, defineNumeric } from "./questionBuilders";

const tex = String.raw;

/** In teaching order. */
export const PAST_CHAPTERS = [
  createChapter("Units and measurements", [
    defineChoice(
      "What are the dimensions of pressure?",
      ["$MLT^{-2}$", "$ML^{-1}T^{-2}$", "$ML^2T^{-2}$", "$ML^{-2}T^{-1}$"],
      "B",
      "Pressure is force per area: $MLT^{-2} / L^2 = ML^{-1}T^{-2}$.",
    ),
    defineChoice(
      "How many significant figures does 0.004050 have?",
      ["3", "4", "6", "7"],
      "B",
      "Leading zeros do not count. The digits 4, 0, 5 and the trailing 0 do.",
    ),
    defineNumeric(
      "The side of a cube is measured with an error of 2%. Find the percentage error in its volume.",
      "6",
      tex`$V = a^3$, so $\frac{\Delta V}{V} = 3\frac{\Delta a}{a} = 6\%$.`,
    ),
    defineChoice(
      "Which of these have the dimensions of energy?",
      ["Torque", "Impulse", "Pressure × volume", "Power"],
      "AC",
      "Torque and $PV$ are both $ML^2T^{-2}$.",
    ),
    defineNumeric(
      "A screw gauge has a pitch of 0.5 mm and 50 circular divisions. Find its least count in micrometres.",
      "10",
      "The least count is 0.5 mm ÷ 50 = 0.01 mm, or 10 µm.",
    ),
  ]),
  createChapter("Motion in a straight line", [
    defineChoice(
      tex`A scooter starts from rest and accelerates at $2\,\mathrm{m/s^2}$. How far does it go in 6 s?`,
      ["12 m", "24 m", "36 m", "72 m"],
      "C",
      tex`$s = \frac12 at^2 = \frac12 \times 2 \times 36 = 36$ m.`,
    ),
    defineNumeric(
      tex`A stone is dropped from a 45 m tower. Find its time of fall in seconds. Take $g = 10\,\mathrm{m/s^2}$.`,
      "3",
      tex`$t = \sqrt{2h/g} = \sqrt{9} = 3$ s.`,
    ),
    defineChoice(
      "A bus covers half of a route at 30 km/h and the rest at 60 km/h. What is its average speed?",
      ["40 km/h", "45 km/h", "48 km/h", "50 km/h"],
      "A",
      tex`For equal distances, $\bar v = \frac{2v_1v_2}{v_1+v_2} = 40$ km/h.`,
    ),
    defineNumeric(
      "A particle moves as $x = 4t - t^2$, in SI units. Find its velocity at $t = 3$ s.",
      "-2",
      tex`$v = \frac{dx}{dt} = 4 - 2t = -2$ m/s.`,
    ),
    defineChoice(
      "A car's speed is doubled. With the same braking force, its stopping distance becomes",
      ["the same", "2 times", "4 times", "8 times"],
      "C",
      tex`$s = \frac{v^2}{2a}$ grows as the square of the speed.`,
    ),
  ]),
  createChapter("Motion in a plane", [
    defineChoice(
      "A ball is thrown at speed $u$ on level ground. What is its greatest possible range?",
      [tex`$\frac{u^2}{2g}$`, tex`$\frac{u^2}{g}$`, tex`$\frac{2u^2}{g}$`, tex`$\frac{u^2}{4g}$`],
      "B",
      tex`$R = \frac{u^2 \sin 2\theta}{g}$ is greatest at $45^\circ$.`,
    ),
    defineNumeric(
      "A boat heads straight across a river at 4 m/s. The river flows at 3 m/s. Find the boat's speed over the ground in m/s.",
      "5",
      tex`The velocities are perpendicular: $\sqrt{4^2 + 3^2} = 5$ m/s.`,
    ),
    defineChoice(
      "In uniform circular motion, which of these stay constant?",
      ["Speed", "Velocity", "Kinetic energy", "Acceleration"],
      "AC",
      "Velocity and acceleration keep changing direction.",
    ),
    defineNumeric(
      tex`A stone circles at 6 m/s on a 2 m string. Find its acceleration in $\mathrm{m/s^2}$.`,
      "18",
      "$a = v^2/r = 36/2 = 18$.",
    ),
    defineChoice(
      tex`A ball is thrown at 20 m/s, $60^\circ$ above the horizontal. What is its speed at the top?`,
      ["0", "10 m/s", tex`$10\sqrt3$ m/s`, "20 m/s"],
      "B",
      tex`Only the horizontal part remains: $20\cos 60^\circ = 10$ m/s.`,
    ),
  ]),
  createChapter("Laws of motion", [
    defineNumeric(
      tex`A 50 kg girl stands in a lift that accelerates upwards at $2\,\mathrm{m/s^2}$. Find the floor's force on her in newtons. Take $g = 10\,\mathrm{m/s^2}$.`,
      "600",
      tex`$N = m(g + a) = 50 \times 12 = 600$ N.`,
    ),
    defineChoice(
      "Masses of 3 kg and 2 kg hang over a light, smooth pulley. What is their acceleration?",
      ["$g/5$", "$g/3$", "$2g/5$", "$g/2$"],
      "A",
      tex`$a = \frac{m_1 - m_2}{m_1 + m_2}g = \frac{g}{5}$.`,
    ),
    defineChoice(
      tex`A 4 kg box rests on a floor with $\mu_s = 0.5$, and is pushed sideways with 12 N. What is the friction on it?`,
      ["0", "8 N", "12 N", "20 N"],
      "C",
      "The limit is about 20 N, so the box stays still and friction equals the push.",
    ),
    defineNumeric(
      "A 0.15 kg ball at 20 m/s is hit straight back at 20 m/s. Find the impulse in N s.",
      "6",
      tex`$J = m\Delta v = 0.15 \times 40 = 6$ N s.`,
    ),
    defineChoice(
      tex`A block just begins to slide on a plank tilted by $\theta$. What is $\mu_s$?`,
      [tex`$\sin\theta$`, tex`$\cos\theta$`, tex`$\cot\theta$`, tex`$\tan\theta$`],
      "D",
      tex`At the limit, $mg\sin\theta = \mu_s mg\cos\theta$.`,
    ),
  ]),
  createChapter("Work, energy and power", [
    defineNumeric(
      "A spring of stiffness 200 N/m is stretched by 10 cm. Find its energy in joules.",
      "1",
      tex`$U = \frac12 kx^2 = \frac12 \times 200 \times 0.01 = 1$ J.`,
    ),
    defineChoice(
      "A body's momentum rises by 50%. By how much does its kinetic energy rise?",
      ["50%", "100%", "125%", "225%"],
      "C",
      "$K = p^2/2m$, and $1.5^2 = 2.25$.",
    ),
    defineNumeric(
      tex`A pump lifts 600 kg of water by 20 m each minute. Find its power in kW. Take $g = 10\,\mathrm{m/s^2}$.`,
      "2",
      "$P = mgh/t = 120000/60 = 2000$ W.",
    ),
    defineChoice(
      "In an inelastic collision of two isolated bodies, which of these are conserved?",
      ["Kinetic energy", "Momentum", "Total energy", "Relative speed"],
      "BC",
      "Some kinetic energy becomes heat, but no outside force acts.",
    ),
    defineChoice(
      "What least speed at the bottom takes a bob round a vertical circle on a string of length $l$?",
      [tex`$\sqrt{2gl}$`, tex`$\sqrt{3gl}$`, tex`$\sqrt{4gl}$`, tex`$\sqrt{5gl}$`],
      "D",
      "The top needs $v^2 = gl$, and the climb takes another $4gl$.",
    ),
  ]),
  createChapter("Gravitation", [
    defineChoice(
      "What is the acceleration due to gravity at a height equal to the Earth's radius?",
      ["$g/2$", "$g/4$", "$g/8$", "0"],
      "B",
      "The distance from the centre doubles, and gravity falls as its square.",
    ),
    defineNumeric(
      "A planet orbits the Sun at 4 times the Earth's distance. Find its period in years.",
      "8",
      tex`$T \propto r^{3/2}$, and $4^{3/2} = 8$.`,
    ),
    defineChoice(
      "Near a planet's surface, what is the ratio of escape speed to orbital speed?",
      ["1", tex`$\sqrt2$`, "2", tex`$2\sqrt2$`],
      "B",
      tex`They are $\sqrt{2gR}$ and $\sqrt{gR}$.`,
    ),
    defineNumeric(
      "A body weighs 80 N on the ground. Find its weight in newtons halfway to the centre of a uniform Earth.",
      "40",
      "Inside a uniform sphere, gravity is proportional to the distance from the centre.",
    ),
    defineChoice(
      "A satellite in a circular orbit has kinetic energy $K$. What is its total energy?",
      ["$-2K$", "$-K$", "$K$", "$2K$"],
      "B",
      "Its potential energy is $-2K$.",
    ),
  ]),
];
