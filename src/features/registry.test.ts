import { selectForYouTools } from '../core/catalog';
import { createSearchIndex, searchTools } from '../core/toolSearch';
import { TOOLS } from './registry';

// Favourites and saved results store these ids, so none may change or disappear.
const RELEASED_TOOL_IDS = `
  logmar-chart tumbling-e landolt-c number-chart arabic-chart picture-chart hotv-chart near-chart
  adaptive-acuity acuity-converter letter-contrast low-contrast-acuity color-plates
  color-arrangement amsler-grid worth-4-dot random-dot-stereo schober-test fixation-targets
  okn-drum fluorescein-light nine-gaze lid-measurement head-posture blink-rate distance-meter
  toric-alignment srk iol-power pediatric-iol sulcus-iol toric-rotation induced-astigmatism
  ectasia-risk corneal-diameter keratometry-converter uveitis-grading retinoscopy near-add
  kestenbaum-add prescription-converter duochrome strabismus-dosing three-step-test
  kestenbaum-surgery aca-ratio prism-converter amblyopia pediatric-glasses
  pediatric-glasses-guide rop-classification thyroid-activity thyroid-eugogo thyroid-visa
  schiotz-converter iop-correction angle-grading diabetic-retinopathy amd-classification
  patient-education`
  .trim()
  .split(/\s+/);

it('holds each released tool once', () => {
  expect(TOOLS.map(tool => tool.id).sort()).toEqual(
    [...RELEASED_TOOL_IDS].sort(),
  );
});

it('gives each tool its own icon', () => {
  expect(new Set(TOOLS.map(tool => JSON.stringify(tool.icon))).size).toBe(
    TOOLS.length,
  );
});

it.each([
  [
    'pediatrics',
    'picture-chart fixation-targets hotv-chart pediatric-glasses amblyopia',
  ],
  ['strabismus', 'worth-4-dot random-dot-stereo schober-test nine-gaze'],
  [
    'cornea',
    'ectasia-risk fluorescein-light lid-measurement keratometry-converter',
  ],
  ['cataract', 'iol-power toric-alignment srk toric-rotation'],
  [
    'oculoplastics',
    'lid-measurement thyroid-activity thyroid-eugogo thyroid-visa',
  ],
  [
    'glaucoma',
    'iop-correction schiotz-converter angle-grading letter-contrast',
  ],
  ['retina', 'amsler-grid near-chart diabetic-retinopathy color-plates'],
  ['general', 'logmar-chart tumbling-e near-chart color-plates'],
])('features the tools of %s in order', (subspecialty, expectedToolIds) => {
  const { featuredTools } = selectForYouTools(TOOLS, subspecialty);
  expect(featuredTools.map(tool => tool.id).join(' ')).toBe(expectedToolIds);
});

it.each([
  ['Snellen', 'logmar-chart'],
  ['etdrs', 'logmar-chart'],
  ['IOL', 'iol-power'],
  ['squint', 'strabismus-dosing'],
  ['CAS', 'thyroid-activity'],
  ['Parks', 'three-step-test'],
  ['Schiotz', 'schiotz-converter'],
  ['SCHIØTZ', 'schiotz-converter'],
  ['color', 'color-plates'],
  ['colou', 'color-plates'],
  ['pediatric', 'pediatric-iol'],
  [' dot  worth ', 'worth-4-dot'],
  ['chalazion', 'patient-education'],
])('finds %p among the tools, as %s', (query, expectedToolId) => {
  expect(
    searchTools(createSearchIndex(TOOLS), query).map(match => match.tool.id),
  ).toContain(expectedToolId);
});
