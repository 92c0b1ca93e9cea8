ALTER TABLE `sessions`
  DROP INDEX `sessions_store_state`,
  DROP INDEX `sessions_store_failed_steps`,
  ADD INDEX `sessions_store_state` (`store_id`,`status`,`outcome`,`reporting_time`,`id`,`failed_step_mask`),
  ADD INDEX `sessions_store_failed_steps` (`store_id`,`failed_step_mask`,`grade`,`status`,`outcome`,`reporting_time`);
