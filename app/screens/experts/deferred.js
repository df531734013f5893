export { default as Hours } from "./HoursScreen";
export { default as OwnServices } from "./OwnServicesScreen";
export { default as ServiceDetail } from "./ServiceDetailScreen";
export { default as ServiceEditor } from "./ServiceEditorScreen";
export { default as ServiceList } from "./ServiceListScreen";
export { default as VerificationRequest } from "./VerificationRequestScreen";
