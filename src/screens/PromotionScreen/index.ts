export {PromotionScreen} from './PromotionScreen';
