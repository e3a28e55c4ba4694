import BabyBookScreen from '../../screens/recordBook/BabyBookScreen';
import RecordAnswerScreen from '../../screens/recordBook/RecordAnswerScreen';
import RecordSectionScreen from '../../screens/recordBook/RecordSectionScreen';
import ScrapbookScreen from '../../screens/recordBook/ScrapbookScreen';

export const recordBookRoutes = {
  BabyBook: BabyBookScreen,
  RecordSection: RecordSectionScreen,
  RecordAnswer: RecordAnswerScreen,
  Scrapbook: ScrapbookScreen,
};
