import type { MethodSource } from '../../../types/result';
import { createWilsonTable } from './pediatricTarget';
import { createSulcusTable } from './sulcusPower';

const SRK_T_CITATION =
  'Retzlaff JA, Sanders DR, Kraff MC. J Cataract Refract Surg 1990;16:333; erratum 1990;16:528.';
const HOLLADAY_CITATION =
  'Holladay JT, Prager TC, Chandler TY, Musgrove KH, Lewis JW, Ruiz RS. J Cataract Refract Surg 1988;14:17.';
const SRK_T_PARAGRAPH =
  'SRK/T corrects lengths over 24.2 mm with the coefficient 1.716, as biometers do; its erratum prints 1.715.';
const SRK_T_RULE =
  'The SRK/T corneal height is not capped. Above 5.5 mm the result warns that the formula is unreliable.';
const KERATOMETRY_RULE =
  'K is converted to index 1.3375 first. Two readings are averaged as radii.';
const POWER_TABLE_RULE =
  'The table has seven powers in 0.5 D steps. The row closest to the target is marked; a tie marks the higher power.';
const DOUBLE_ANGLE_FORMULA = 'V(c, θ) = (c cos 2θ, c sin 2θ)';
const AXIS_PARAGRAPH =
  'Axes increase anticlockwise as you face the patient, for both eyes.';

export const SRK_METHOD: MethodSource = {
  name: 'Sanders, Retzlaff and Kraff',
  verification: 'crossChecked',
  paragraphs: [
    'SRK is a historical regression formula for emmetropia. It is inaccurate away from average axial lengths, so the card also shows SRK/T for the same eye. Neither applies after corneal refractive surgery.',
    SRK_T_PARAGRAPH,
  ],
  formulas: ['Power = A − 2.5 × axial length − 0.9 × K'],
  appRules: [
    'K is converted to index 1.3375 first.',
    'The result warns when SRK and SRK/T differ by more than 0.5 D.',
    SRK_T_RULE,
  ],
  citations: [
    'Sanders DR, Kraff MC. J Am Intraocul Implant Soc 1980;6:263.',
    'Retzlaff J. J Am Intraocul Implant Soc 1980;6:148.',
    SRK_T_CITATION,
  ],
};

export const IOL_POWER_METHOD: MethodSource = {
  name: 'SRK/T, Hoffer Q, Holladay 1 and Haigis',
  verification: 'crossChecked',
  paragraphs: [
    'Each formula is the same thin-lens eye, with its own corneal power D, optical length L and effective lens position E. The target T is at a vertex distance of 12 mm.',
    'Constants depend on the formula and on the biometry method. Those for optical biometry are usually higher than those for contact ultrasound.',
    'After myopic LASIK or PRK the standard formulas leave the eye hyperopic, so only Haigis-L and Shammas-PL are shown. Neither applies after hyperopic laser or radial keratotomy. Haigis-L was derived for IOLMaster keratometry.',
    SRK_T_PARAGRAPH,
  ],
  formulas: [
    'Power = 1336 ÷ (L − E) − 1336 ÷ (1336 q ÷ (D + Tc) − E)',
    'Tc = T ÷ (1 − 0.012 T)',
    'q = 1, or 1.0125 in Shammas-PL',
    'Hoffer Q pACD = 0.58357 A − 63.896',
    'Holladay 1 surgeon factor = 0.5663 A − 65.60',
  ],
  tables: [
    {
      title: 'Formula suited to the axial length (Hoffer 1993)',
      columns: ['Axial length', 'Formula'],
      rows: [
        ['Under 22 mm', 'Hoffer Q'],
        ['22 to 24.5 mm', 'Mean of SRK/T, Hoffer Q and Holladay 1'],
        ['Over 24.5 to 26 mm', 'Holladay 1'],
        ['Over 26 mm', 'SRK/T'],
      ],
    },
  ],
  appRules: [
    'The large figure follows the table above, leaving out SRK/T where it is unreliable; Haigis, or else Holladay 1, then leads for a long eye. After myopic laser it is the mean of Haigis-L and Shammas-PL, or Shammas-PL alone.',
    KERATOMETRY_RULE,
    'Haigis and Haigis-L need a measured chamber depth and the lens’s own a0, a1 and a2. An a0 converted from the A-constant can be 1.3 D out.',
    POWER_TABLE_RULE,
    'The result asks for a recheck at an axial length outside 22 to 25 mm, a mean K outside 41 to 47 D (a flat K is expected after myopic laser), astigmatism over 2.5 D or a target outside −3 to +1 D.',
    'It also warns when the formulas span more than 1 D, when the power is outside +5 to +34 D, and when the eyes differ by 0.3 mm or more, or by over 1 D in K or in power for emmetropia.',
    SRK_T_RULE,
  ],
  citations: [
    SRK_T_CITATION,
    'Hoffer KJ. J Cataract Refract Surg 1993;19:700; errata 1994;20:677 and 2007;33:2.',
    HOLLADAY_CITATION,
    'Haigis W, Lege B, Miller N, Schneider B. Graefes Arch Clin Exp Ophthalmol 2000;238:765.',
    'Haigis W. J Cataract Refract Surg 2008;34:1658.',
    'Shammas HJ, Shammas MC. J Cataract Refract Surg 2007;33:31.',
  ],
};

export const PEDIATRIC_IOL_METHOD: MethodSource = {
  name: 'Wilson and Trivedi targets with Holladay 1',
  verification: 'crossChecked',
  paragraphs: [
    'A growing eye becomes more myopic, so the target is hyperopic and the lens weaker. The power is calculated for that target. The target is not subtracted from the power for emmetropia, because the two are at different planes.',
    'The Infant Aphakia Treatment Study (IATS) used Holladay 1 with a target of +8 D at 28 to 48 days, and +6 D from 49 days to under 7 months. It enrolled unilateral cataracts.',
    SRK_T_PARAGRAPH,
  ],
  tables: [createWilsonTable()],
  appRules: [
    'The large figure is Holladay 1 at the Wilson and Trivedi target, unless you enter your own.',
    'A month is 30.44 days. The IATS target applies up to day 209.',
    'Axial lengths from 15 mm are accepted, with a warning under 18 mm. The adult warnings for a short eye and a steep cornea do not apply.',
    'The result asks for a recheck at an axial length over 25 mm, a mean K under 41 D, astigmatism over 2.5 D, or a myopic target where the table’s is hyperopic.',
    KERATOMETRY_RULE,
    POWER_TABLE_RULE,
    SRK_T_RULE,
  ],
  citations: [
    'Trivedi RH, Wilson ME. In: Pediatric Cataract Surgery. Lippincott Williams & Wilkins, 2005 and 2014.',
    'VanderVeen DK et al. Arch Ophthalmol 2012;130:293.',
    HOLLADAY_CITATION,
    SRK_T_CITATION,
  ],
};

export const SULCUS_METHOD: MethodSource = {
  name: 'Hill’s bag-to-sulcus table',
  verification: 'unchecked',
  paragraphs: [
    'A lens in the sulcus lies further forward than one in the bag, so it needs less power. The table covers +5 to +30 D and assumes a shift from 5.20 to 4.70 mm.',
    'With the optic captured behind the capsulorhexis, nothing is subtracted.',
    'The 9.5 D boundary has not been compared with the source.',
  ],
  tables: [createSulcusTable()],
  appRules: ['Outside +5 to +30 D the nearest row is used, with a warning.'],
  citations: [
    'Hill WE. IOL power calculations: bag vs. sulcus.',
    'Chang DF et al. J Cataract Refract Surg 2009;35:1445.',
  ],
};

export const TORIC_ROTATION_METHOD: MethodSource = {
  name: 'Double-angle vector analysis',
  verification: 'unchecked',
  paragraphs: [
    'The marks on a toric lens belong on the eye’s steep meridian. From a refraction, the eye’s astigmatism is the refractive cylinder at the corneal plane plus the lens’s correction. From keratometry, it is the corneal cylinder less the incision’s flattening.',
    'Use the manufacturer’s cylinder at the corneal plane. The labelled cylinder, at the lens plane, is about 1.46 times larger in an average eye.',
    AXIS_PARAGRAPH,
    'The equations are derived from vector addition, and have not been compared with the published calculator.',
  ],
  formulas: [
    DOUBLE_ANGLE_FORMULA,
    'Eye = V(refractive cylinder, axis) + V(lens cylinder, lens axis)',
    'Eye = V(corneal cylinder, steep meridian) − V(flattening, incision)',
    'Residual = eye − V(lens cylinder, lens axis)',
  ],
  appRules: [
    'A gain under 0.5 D is described as little benefit.',
    'The residual cylinders are at the corneal plane. The predicted refraction is at the spectacle plane.',
  ],
  citations: [
    'Berdahl JP, Hardten DR. J Cataract Refract Surg 2012;38:730.',
    'Felipe A, Artigas JM, Díez-Ajenjo A, García-Domene C, Alcocer P. J Cataract Refract Surg 2011;37:1895.',
  ],
};

export const INDUCED_ASTIGMATISM_METHOD: MethodSource = {
  name: 'Double-angle vector subtraction',
  verification: 'crossChecked',
  paragraphs: [
    'Surgically induced astigmatism is the vector difference between the corneal astigmatism after surgery and before it. Subtracting the magnitudes alone ignores the change of meridian.',
    'The meridian of the difference has steepened, and the one 90° away has flattened. Measure both times on the same instrument.',
    AXIS_PARAGRAPH,
  ],
  formulas: [DOUBLE_ANGLE_FORMULA, 'Induced = V(after) − V(before)'],
  appRules: ['Under 0.005 D no meridian is shown.'],
  citations: [
    'Holladay JT, Moran JR, Kezirian GM. J Cataract Refract Surg 2001;27:61.',
    'Alpins NA. J Cataract Refract Surg 1993;19:524.',
  ],
};
