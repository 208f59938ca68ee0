import { access } from "../access/parents";
import { describeCollectionAccess, setUpRules } from "../support/backend";

describeCollectionAccess(setUpRules(), access);
