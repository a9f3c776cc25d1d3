export const learning = {
  title: { en: 'My learning', zh: '我的学习' },
  preferences: { en: 'Taste', zh: '偏好' },
  glossary: { en: 'Words', zh: '词汇' },
  records: { en: 'Records', zh: '记录' },
  works: { en: 'Works', zh: '作品' },
  preferencesEmptyTitle: { en: 'What do you tend to like?', zh: '你偏爱什么？' },
  preferencesEmptyMessage: {
    en: 'Lessons ask which of two images you prefer. Your choices gather here, and in time they begin to rhyme.',
    zh: '课程里会问你更喜欢哪一张。你的选择都收在这里，慢慢就能看出脉络。',
  },
  glossaryEmptyTitle: { en: 'Words for what you see', zh: '用来描述所见的词' },
  glossaryEmptyMessage: {
    en: 'Each day you finish gives you two or three, with the image that taught them.',
    zh: '每学完一天，这里就多两三个词，连同讲到它的那张图。',
  },
  recordsEmptyTitle: { en: 'Your days will be kept here', zh: '学过的每一天都会留在这里' },
  recordsEmptyMessage: {
    en: 'Start a lesson. You can come back to your answers, words and photos at any time.',
    zh: '开始一节课吧。你的回答、感想和照片，随时可以回来看、回来改。',
  },
  worksEmptyTitle: { en: 'Make something of your own', zh: '做一件自己的作品' },
  worksEmptyMessage: {
    en: 'A work is a few of your images and a caption. Your first is at the end of day 3 of Learning to see.',
    zh: '几张自己的图，加一段说明，就是一件作品。第一件在《学会看》第 3 天的结尾等你。',
  },
  choicesSoFar: { en: 'Your choices so far', zh: '你目前的选择' },
  otherChoices: { en: 'What caught your eye', zh: '让你多看一眼的' },
  tendencyHint: {
    en: 'After three choices of a kind, you will see which way you lean.',
    zh: '同一类选满三次，就能看出你的偏好。',
  },
  quoteSource: { en: 'You, on day {{day}} of {{course}}', zh: '你写于《{{course}}》第 {{day}} 天' },
  sharePreference: { en: 'Share: {{axis}}', zh: '分享：{{axis}}' },
  shareCard: { en: 'Share this card', zh: '分享这张卡片' },
  searchWords: { en: 'Search words', zh: '搜索词汇' },
  noWordsTitle: { en: 'No word matches that', zh: '没有找到这个词' },
  noWordsMessage: {
    en: 'Only words from the days you have finished are here.',
    zh: '这里只收录你已经学完的那些天里的词。',
  },
  openTermDay: { en: 'Open day {{day}} of {{course}}', zh: '打开《{{course}}》第 {{day}} 天' },
  taggedEntries: { en: 'In your journal', zh: '你手账里的例子' },
  courseFinished: { en: 'Course finished', zh: '课程已学完' },
  courseFinishedMessage: {
    en: 'What you chose, made and learned to say. Every day stays open to revisit.',
    zh: '这些是你选过的、做过的和学会说的。每一天都可以随时回去再看。',
  },
  imagesChosen: { en: 'Images you chose', zh: '你选过的图' },
  worksMade: { en: 'Works you made', zh: '你做的作品' },
} as const;

/** Keyed by PreferenceAxis. */
export const axisNames = {
  temperature: { en: 'Warm and cool', zh: '冷暖' },
  light: { en: 'Light', zh: '光线' },
  saturation: { en: 'Colour', zh: '浓淡' },
  value: { en: 'Pale and dark', zh: '明暗' },
  density: { en: 'Space', zh: '疏密' },
  symmetry: { en: 'Balance', zh: '平衡' },
  shape: { en: 'Shape', zh: '形状' },
  surface: { en: 'Surface', zh: '质感' },
} as const;

/** Keyed by pole. */
export const poleSentences = {
  warm: { en: 'You keep moving towards warmth.', zh: '你总是靠向温暖的颜色。' },
  cool: { en: 'You keep choosing the cooler side.', zh: '你总是选清凉的那一边。' },
  hard: { en: 'You keep choosing light with an edge.', zh: '你总是选轮廓分明的光。' },
  soft: { en: 'You keep choosing light that wraps around things.', zh: '你总是选轻轻裹住东西的光。' },
  muted: { en: 'You like colours that keep their voices down.', zh: '你喜欢轻声说话的颜色。' },
  vivid: { en: 'You like colour at full strength.', zh: '你喜欢饱满鲜明的颜色。' },
  light: { en: 'You are drawn to pale, airy pictures.', zh: '明亮、透气的画面更吸引你。' },
  dark: { en: 'You are drawn to pictures with deep shadows.', zh: '深沉、幽暗的画面更吸引你。' },
  sparse: { en: 'You like things with room around them.', zh: '你喜欢东西周围留有余地。' },
  dense: { en: 'You like having plenty to look at.', zh: '你喜欢满满当当、看不完的画面。' },
  symmetrical: { en: 'You like it when each side answers the other.', zh: '你喜欢左右相应的端正。' },
  asymmetrical: { en: 'You like things a little off centre.', zh: '你喜欢稍稍偏开中心的布局。' },
  rounded: { en: 'Your eye keeps following the curve.', zh: '你的目光总跟着曲线走。' },
  angular: { en: 'You keep choosing corners and straight lines.', zh: '你总是选直线和棱角。' },
  smooth: { en: 'You like a surface that light slides across.', zh: '你喜欢光能滑过去的表面。' },
  textured: { en: 'You like a surface you can almost feel.', zh: '你喜欢看一眼就像摸得到的表面。' },
} as const;

/** Keyed by PreferenceAxis. */
export const evenSplitSentences = {
  temperature: { en: 'Warm and cool both draw you in.', zh: '暖色和冷色都吸引你。' },
  light: { en: 'You enjoy both sharp sun and gentle shade.', zh: '利落的光、柔和的光，你都喜欢。' },
  saturation: { en: 'You like both quiet colours and loud ones.', zh: '素净的、鲜艳的，你都喜欢。' },
  value: { en: 'You are at home in both pale and dark.', zh: '明亮与幽暗，你都待得自在。' },
  density: { en: 'You like both bare spaces and full ones.', zh: '疏朗与繁密，你都喜欢。' },
  symmetry: { en: 'You like both the centred and the off-centre.', zh: '端正的、错落的，你都喜欢。' },
  shape: { en: 'Curves and corners both catch your eye.', zh: '曲线和棱角都能留住你的目光。' },
  surface: { en: 'You like both the polished and the rough.', zh: '光洁的、粗朴的，你都喜欢。' },
} as const;
