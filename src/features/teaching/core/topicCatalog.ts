import type { Subspecialty } from '../../../types/records';

interface TopicEntry {
  title: string;
  subspecialty: Subspecialty;
  /** Search terms that the title does not contain, separated by spaces. */
  keywords: string;
}

/** Text only, because the tool registry imports it at start-up. */
const TOPIC_ENTRIES = {
  'eye-parts': {
    title: 'Parts of the eye',
    subspecialty: 'general',
    keywords: 'anatomy section fundus',
  },
  myopia: {
    title: 'Short sight',
    subspecialty: 'general',
    keywords: 'myopia nearsighted',
  },
  hyperopia: {
    title: 'Long sight',
    subspecialty: 'general',
    keywords: 'hyperopia hypermetropia farsighted',
  },
  astigmatism: {
    title: 'Astigmatism',
    subspecialty: 'general',
    keywords: 'cylinder',
  },
  presbyopia: {
    title: 'Presbyopia',
    subspecialty: 'general',
    keywords: 'reading glasses accommodation',
  },
  'cloudy-lens': {
    title: 'Clear and cloudy lens',
    subspecialty: 'cataract',
    keywords: 'cataract glare',
  },
  'cataract-surgery': {
    title: 'Steps of cataract surgery',
    subspecialty: 'cataract',
    keywords: 'phacoemulsification operation implant IOL',
  },
  'toric-lens': {
    title: 'Toric lens',
    subspecialty: 'cataract',
    keywords: 'IOL implant astigmatism',
  },
  'capsule-clouding': {
    title: 'Capsule clouding and laser',
    subspecialty: 'cataract',
    keywords: 'PCO YAG capsulotomy posterior opacification',
  },
  'corneal-layers': {
    title: 'Layers of the cornea',
    subspecialty: 'cornea',
    keywords: 'corneal epithelium stroma endothelium',
  },
  keratoconus: {
    title: 'Keratoconus',
    subspecialty: 'cornea',
    keywords: 'ectasia cone cornea',
  },
  'laser-surgery': {
    title: 'LASIK and PRK',
    subspecialty: 'cornea',
    keywords: 'laser refractive surgery flap LASEK',
  },
  'dry-eye': {
    title: 'Tear film and dry eye',
    subspecialty: 'cornea',
    keywords: 'ocular surface MGD',
  },
  'open-angle': {
    title: 'Open-angle drainage',
    subspecialty: 'glaucoma',
    keywords: 'glaucoma POAG aqueous trabecular pressure',
  },
  'angle-closure': {
    title: 'Angle closure',
    subspecialty: 'glaucoma',
    keywords: 'glaucoma acute narrow pupil block',
  },
  'disc-cupping': {
    title: 'Disc cupping',
    subspecialty: 'glaucoma',
    keywords: 'glaucoma optic nerve cup',
  },
  'field-loss': {
    title: 'Field loss',
    subspecialty: 'glaucoma',
    keywords: 'glaucoma visual scotoma peripheral',
  },
  'macular-degeneration': {
    title: 'Macular degeneration',
    subspecialty: 'retina',
    keywords: 'AMD ARMD drusen wet dry',
  },
  'diabetic-retinopathy': {
    title: 'Diabetic retinopathy',
    subspecialty: 'retina',
    keywords: 'diabetes NPDR PDR',
  },
  'retinal-detachment': {
    title: 'Retinal tear and detachment',
    subspecialty: 'retina',
    keywords: 'retina break RD',
  },
  floaters: {
    title: 'Floaters',
    subspecialty: 'retina',
    keywords: 'PVD vitreous',
  },
  amblyopia: {
    title: 'Amblyopia and patching',
    subspecialty: 'pediatrics',
    keywords: 'lazy eye occlusion',
  },
  'blocked-tear-duct': {
    title: 'Blocked tear duct',
    subspecialty: 'pediatrics',
    keywords: 'nasolacrimal NLDO epiphora watery',
  },
  'retinopathy-of-prematurity': {
    title: 'Retinopathy of prematurity',
    subspecialty: 'pediatrics',
    keywords: 'ROP premature',
  },
  'accommodative-squint': {
    title: 'Glasses that straighten an eye',
    subspecialty: 'pediatrics',
    keywords: 'accommodative esotropia squint',
  },
  'eye-muscles': {
    title: 'The eye muscles',
    subspecialty: 'strabismus',
    keywords: 'extraocular rectus oblique',
  },
  'squint-types': {
    title: 'Types of squint',
    subspecialty: 'strabismus',
    keywords: 'strabismus esotropia exotropia hypertropia hypotropia',
  },
  'muscle-surgery': {
    title: 'Recession and resection',
    subspecialty: 'strabismus',
    keywords: 'squint strabismus surgery',
  },
  ptosis: {
    title: 'Ptosis',
    subspecialty: 'oculoplastics',
    keywords: 'drooping eyelid',
  },
  'lid-malposition': {
    title: 'Entropion and ectropion',
    subspecialty: 'oculoplastics',
    keywords: 'eyelid lashes',
  },
  chalazion: {
    title: 'Chalazion',
    subspecialty: 'oculoplastics',
    keywords: 'meibomian cyst stye eyelid lump',
  },
  'thyroid-eye-disease': {
    title: 'Thyroid eye disease',
    subspecialty: 'oculoplastics',
    keywords: 'TED Graves orbitopathy proptosis',
  },
} satisfies Record<string, TopicEntry>;

export type TopicId = keyof typeof TOPIC_ENTRIES;

export interface Topic extends TopicEntry {
  id: TopicId;
}

export const TOPICS: readonly Topic[] = (
  Object.keys(TOPIC_ENTRIES) as TopicId[]
).map(id => ({ id, ...TOPIC_ENTRIES[id] }));
