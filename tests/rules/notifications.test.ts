import { access } from "../access/notifications";
import { describeCollectionAccess, setUpRules } from "../support/backend";

describeCollectionAccess(setUpRules(), access);
