import "./logicSetup";
