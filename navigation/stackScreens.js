import AboutScreen from '../screens/about/AboutScreen.js';
import AccountScreen from '../screens/account/AccountScreen.js';
import AddDatasheetScreen from '../screens/addDatasheet/AddDatasheetScreen.js';
import ConflictReviewScreen from '../screens/conflict/ConflictReviewScreen.js';
import ExportScreen from '../screens/export/ExportScreen.js';
import AcreageScreen from '../screens/feature/acreage/AcreageScreen.js';
import FeatureDrawingScreen from '../screens/feature/drawing/FeatureDrawingScreen.js';
import FeatureScreen from '../screens/feature/FeatureScreen.js';
import FormScreen from '../screens/form/FormScreen.js';
import MapLayersScreen from '../screens/layers/MapLayersScreen.js';
import PlantListScreen from '../screens/library/plants/PlantListScreen.js';
import DocumentScreen from '../screens/library/reader/DocumentScreen.js';
import LocationSettingsScreen from '../screens/locationSettings/LocationSettingsScreen.js';
import MembersScreen from '../screens/members/MembersScreen.js';
import NewSamplePointScreen from '../screens/newSamplePoint/NewSamplePointScreen.js';
import CameraScreen from '../screens/photos/camera/CameraScreen.js';
import PhotosScreen from '../screens/photos/list/PhotosScreen.js';
import PhotoViewerScreen from '../screens/photos/viewer/PhotoViewerScreen.js';
import ProjectEditorScreen from '../screens/projects/ProjectEditorScreen.js';
import RecentlyDeletedScreen from '../screens/recentlyDeleted/RecentlyDeletedScreen.js';
import CorrectPositionScreen from '../screens/samplePoint/CorrectPositionScreen.js';
import SamplePointScreen from '../screens/samplePoint/SamplePointScreen.js';
import IdentifyPlantScreen from '../screens/unknownPlants/IdentifyPlantScreen.js';
import UnknownPlantsScreen from '../screens/unknownPlants/UnknownPlantsScreen.js';
import HomeTabs from './HomeTabs.js';
import ProjectTabs from './ProjectTabs.js';
import { ROUTES } from './routes.js';

/** A signed-in user's screens, by route name. The first is the initial route. */
export const STACK_SCREENS = {
  [ROUTES.home]: HomeTabs,
  [ROUTES.about]: AboutScreen,
  [ROUTES.account]: AccountScreen,
  [ROUTES.acreage]: AcreageScreen,
  [ROUTES.addDatasheet]: AddDatasheetScreen,
  [ROUTES.camera]: CameraScreen,
  [ROUTES.conflictReview]: ConflictReviewScreen,
  [ROUTES.correctPosition]: CorrectPositionScreen,
  [ROUTES.document]: DocumentScreen,
  [ROUTES.export]: ExportScreen,
  [ROUTES.feature]: FeatureScreen,
  [ROUTES.featureDrawing]: FeatureDrawingScreen,
  [ROUTES.form]: FormScreen,
  [ROUTES.identifyPlant]: IdentifyPlantScreen,
  [ROUTES.locationSettings]: LocationSettingsScreen,
  [ROUTES.mapLayers]: MapLayersScreen,
  [ROUTES.members]: MembersScreen,
  [ROUTES.newSamplePoint]: NewSamplePointScreen,
  [ROUTES.photos]: PhotosScreen,
  [ROUTES.photoViewer]: PhotoViewerScreen,
  [ROUTES.plantList]: PlantListScreen,
  [ROUTES.project]: ProjectTabs,
  [ROUTES.projectEditor]: ProjectEditorScreen,
  [ROUTES.recentlyDeleted]: RecentlyDeletedScreen,
  [ROUTES.samplePoint]: SamplePointScreen,
  [ROUTES.unknownPlants]: UnknownPlantsScreen,
};
