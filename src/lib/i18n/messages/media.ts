export const media = {
  lowStorage: {
    en: 'Your device is almost out of storage. Nothing was lost. Free some space, then try again.',
    zh: '设备的存储空间快满了。内容都还在，清理一些空间后再试一次。',
  },
  unreadableImage: {
    en: 'That file couldn’t be opened as a photo. Nothing was changed, so please try another.',
    zh: '这个文件没法作为照片打开。内容没有变动，请换一张试试。',
  },
  captureFailed: {
    en: 'The camera didn’t take that photo. Nothing was lost, so please try again.',
    zh: '这张没有拍成。其他内容都还在，请再拍一次。',
  },
  tooManyLessonPhotos: {
    en: 'This lesson has no room for more photos. Remove one to add another.',
    zh: '这一课的照片已经放满了，移除一张后才能再添加。',
  },
  lessonPhotosEmptyHint: {
    en: 'Not now? You can add photos later, from this day’s record.',
    zh: '现在不方便？以后也可以在这一天的记录里补上照片。',
  },
  lessonPhotosHint: {
    en: 'Tap a photo to see it whole or save it to your journal.',
    zh: '点开照片可以看全图，也可以存入手账。',
  },
  lessonPhotos: { en: 'Your photos', zh: '你的照片' },
  removePhoto: { en: 'Remove photo', zh: '移除照片' },
  removePhotoTitle: { en: 'Remove this photo?', zh: '移除这张照片？' },
  removePhotoMessage: {
    en: 'It leaves this lesson for good. Stamps and works made from it are kept.',
    zh: '它会从这一课永久移除，用它做的邮票和作品不受影响。',
  },
  add: { en: 'Add', zh: '添加' },
  addPhotos: { en: 'Add photos', zh: '添加照片' },
  takePhoto: { en: 'Take a photo', zh: '拍一张' },
  fromLibrary: { en: 'Photo library', zh: '从相册选' },
  fromJournal: { en: 'From your journal', zh: '从手账选' },
  fromLessons: { en: 'From your lessons', zh: '从课程照片选' },
  addSelected_one: { en: 'Add {{count}} photo', zh: '添加 {{count}} 张' },
  addSelected_other: { en: 'Add {{count}} photos', zh: '添加 {{count}} 张' },
  chooseUpTo_one: { en: 'Choose a photo', zh: '选一张照片' },
  chooseUpTo_other: { en: 'Choose up to {{count}}', zh: '最多可选 {{count}} 张' },
  noPhotosTitle: { en: 'Nothing here yet', zh: '这里还是空的' },
  noJournalPhotos: { en: 'Stamps that you save to your journal will appear here.', zh: '存进手账的邮票会出现在这里。' },
  noLessonPhotos: { en: 'Photos that you keep in lessons will appear here.', zh: '在课程里留下的照片会出现在这里。' },
  photoNumber: { en: 'Photo {{number}}', zh: '第 {{number}} 张照片' },
  cameraDeniedTitle: { en: 'The camera is switched off', zh: '相机权限没有打开' },
  cameraDeniedMessage: {
    en: 'Allow it in Settings to photograph what you see. You can also use a photo you already have.',
    zh: '在系统设置里允许使用相机，就能拍下眼前所见。也可以用已有的照片。',
  },
  openSettings: { en: 'Open settings', zh: '打开设置' },
} as const;
