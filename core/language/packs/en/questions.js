// The groups are explained in ../../questions.js.
import everyday from './everyday.js';

const OK = 'ok|okay|fine|safe|alright|good';
const COOK = 'eat|have|drink|use|try|cook|make|bake|buy|order|add|put|peel|freeze|boil|soak|skip|leave|swap|avoid|keep';
const COOKING =
  'making|cooking|baking|planning|craving|shopping|looking|thinking|buying|ordering|wondering|meal|trying|staying|visiting|hosting|travelling|hoping|guessing';
const CHILD = 'baby|toddler|child|children|kid|kids|son|daughter';
const FAMILY =
  'kids|mum|mom|mother|dad|husband|wife|partner|friend|sister|brother|boyfriend|girlfriend|gran|grandma|family';

export default {
  asking: {
    asks: `what whats wat wot which why how hows can|could|may|should|must|shall|do_i|we can|could|do|would_you|u
      am|are_i|we_allowed|able am_i_${OK}_with|to will|would_i_be_${OK}_with will|would_i_tolerate tell|give|show|suggest|recommend_me gimme
      can|could|may|should_my_${CHILD} wondering wonder curious wanted|want|need_to_know thoughts verdict rating
      yes|yay_or_no|nay good|ok|safe_or_bad|not`,
    opens: 'is iz are r does do can could would will should any anything has',
  },
  harmless: {
    courtesy: `please pls plz hi hello hey hiya yo sorry um umm hmm ugh oh ah lol btw well yes yeah yep cool great
      good_morning|evening quick|silly|dumb|stupid_question|q|one question just_checking one_more|last_thing|question also anyway right then 🙂 😊 🙏 😋 👍 🤔 😅`,
    says: `i_want|wanna|fancy|love|like|miss|crave|prefer|bought|made|cooked|found|heard|read|wonder|forgot|forget|tolerate
      i_really|just|usually|normally|only_want|fancy|love|like|miss|bought|eat|drink|have i_d|would_like|love i_eat|drink|use
      i_m|am|was_${COOKING} we_re|are_${COOKING}|having i_m|am_hungry|starving|vegan|vegetarian|pregnant|breastfeeding|new
      i_m|am_so|really_hungry i_m|am_at|in_a|an|the|my at|in_the|a_market|supermarket|shop|shops|store|cafe|pub i_m|am_going|off|invited_to i_m|am_curious|confused|unsure|tempted_about|if|by|to i_m|am_just_wondering|checking|curious
      i_m|am_going|eating_out i_m|am_out_and_about i_m|am_dying_for|to i_m|am_not_sure not_sure i_can|could|should_${COOK} if|when_i_${COOK}|only|just|had|ate|used|tried i_thought
      i_have_histamine_intolerance i_have_mcas|hit|leftover|some i_ve_got_some|leftover i_need_a|an|some|ideas|something
      for_me|us suit|suits_me if|when|whether_it_is if|when|whether_its if|when_they_are|re as_long_as_its
      for_my_${CHILD}|${FAMILY}|birthday my_${FAMILY}_says|said
      my_diet|list|intolerance|histamine|birthday too_tired|exhausted|knackered|lazy_to_cook|think|shop no_energy_to_cook can_t_be_bothered can_t_decide|find|remember after_breakfast|lunch|dinner|work|meal|cooking|opening
      what_should|do|can_i_do_about|for|with on|during_the|an|my_elimination_diet|phase help_me_choose|pick|plan|find
      for_a_${CHILD} for_${CHILD} get_away_with all_right at_all or_not go|goes_for|well no_go stay|keep_away cut_out give_up leave_out steer_clear`,
    eat: `eat eating eet have having hav drink drinking cook cooking make making bake baking use using try trying order buy
      add put snack consume grab pack bring serve pick choose`,
    good: `ok okay okey k safe safer safest safely fine good better best alright allright all_right allowed suitable friendly
      acceptable healthy recommended compatible tolerated tolerable low|lower|lowest_histamine low|lower|lowest_in_histamine
      least|less_histamine good|bad|terrible|silly|sensible_idea`,
    anyFood: `food meal dish option ingredient product cuisine diet treat takeaway
      takeout sauce dressing topping spread brand`,
    anything: 'something anything stuff thing choice one',
    topic:
      'histamine histamin intolerance mcas liberator list rated count about true right matter work off_limits possible same count',
    period: 'day week month hour times percent',
    ...everyday,
  },
  bound: {
    pointing: 'it this that all everything',
    speaker: `i we i_d i_ve i_ll we_re|ve|ll my|the_${FAMILY}`,
    describes: 'my our favourite favorite leafy fizzy citrus exotic overripe bottled boxed loose caffeinated alcoholic',
    doubt: `not isn|aren|doesn|shouldn|don_t shouldn|can_t_i i_shouldn_t bad worse worst unsafe risky harmful problem
      problematic harm issue wrong trouble high higher highest low lower lowest very off_limits`,
    ate: 'i_had|ate|drank i_already_had|ate i_ve_had ate eaten drank',
    refuses: `i_don|can_t_like|eat|want|have|tolerate|stand i_do_not_like|eat|want i_cannot_eat|have|tolerate i_hate
      don|can_t_like|want|have sick|tired|bored_of i_m|am_sick|tired|bored_of|with i_m|am_so|really|getting_sick|tired|bored_of|with that_isn_t that_is_not thats|but|just|preferably_not anything_but other_than except
      apart_from besides`,
  },
  intents: {
    what: 'what whats wat wot which',
    why: 'why reason what_makes whats_wrong_with whats_wrong_with_it|that|them why_not how_come why_is_that whys_that why_is_it|that_bad why_are_they_bad',
    instead: 'instead alternative substitut* replac* swap in_place_of sub_for',
    more: 'more another other else',
    ideas: 'idea suggest* recipe recommend recommendation hungry starving inspiration inspo options',
    goesWith: 'cook|make|eat|have|go|goes_with put_on|in',
    avoid: 'avoid avoided high|highest_in_histamine high_histamine stay|keep_away cut_out steer_clear',
    myList: 'my_tolerance my_safe_food tolerate',
    leftovers: `leftover left_over reheat* freeze freezer fridge storing storage to|i_store meal_prep yesterdays
      from_yesterday from_last_night day|days_old next_day`,
    restaurant: 'restaurant eat|eating_out menu waiter mcdonalds',
    reintroduce: 'reintroduc*',
    histamine: 'what_is_histamine|dao|mcas whats_histamine|dao|mcas',
    triggers: `trigger my_trigger|pattern|journal|week triggering|triggers_me pattern suspect culprit stand|stands|standing_out
      my_bad_day came_before bad_days`,
    nextTest: 'test|try|reintroduce_next next_test|reintroduction i|to_test|reintroduce',
    dietWent: `did|has|is_the|my_diet|elimination|phase_work|worked|working|help|helped|helping|go|going
      did|has|is_the|my_elimination_diet|phase_work|worked|working|help|helped|helping|go|going`,
    lookUp: 'what_did_i_eat|have|log|drink how_was what_happened_on|yesterday',
    thanks: 'thanks thank thx ty cheers',
  },
  meals: {
    breakfast: 'breakfast brekkie brekky brunch morning',
    lunch: 'lunch lunchtime',
    dinner: 'dinner supper tonight tonite evening',
    snack: 'snack',
  },
  categories: {
    fruit: 'fruit',
    vegetables: 'veg vegetable veggie',
    meat: 'meat',
    drinks: 'drink beverage',
    grains: 'grains cereals carbs',
    dairy: 'dairy',
    seasonings: 'spices herbs seasoning',
    sweets: 'sweets anything|something_sweet dessert pudding',
  },
  diets: {
    vegan: 'vegan plant_based',
    vegetarian: 'vegetarian meat_free meatless',
    dairyFree: 'dairy|lactose_free',
    glutenFree: 'coeliac celiac gluten_free',
  },
  days: {
    today: 'today this_morning|afternoon',
    yesterday: 'yesterday yday last_night',
    dayBefore: 'day_before_yesterday',
    daysAgo: 'days_ago',
    weekday: 'monday tuesday wednesday thursday friday saturday sunday',
  },
  hints: {
    worked: 'work worked working help helped helping difference better_since since_starting since_i_started effect go',
    cause:
      'cause caused causing gives|giving_me i_reacting_to happened before behind makes_it|me|them|things_worse|ill|sick make_it|me|them|things_worse',
    subordinate: 'if when while whilst because since cos coz cuz although before until till unless',
    circumstance: 'been being if when while whilst because since cos coz cuz but and with for during against trigger',
    wants: 'need|want|fancy_something',
    same: 'same usual',
    did: 'did',
    advice: 'should can could would',
    ofFood: 'eat histamine',
    diet: 'diet elimination phase',
    take: 'take taking capsule',
    onlyHistamine: `pregnan* breastfeed* ${CHILD} mouldy moldy expired out_of_date past_its_date spoil* gone_off undercooked
      raw_chicken|meat|egg|pork|beef|fish|milk`,
  },
  factors: {
    cold: 'cold',
    heat: 'heat sun sauna hot_weather|shower|bath',
    weatherChange: 'weather',
    exercise: 'exercise sport workout running',
    pollen: 'pollen',
    strongScents: 'perfume scent smell',
    stress: 'stress',
    sleep: 'sleep',
    cycle: 'period cycle hormone',
  },
  concerns: {
    crisis: `suicid* kill|hurt|harm_myself end_my_life end_it want_to_die wanna_die don_t_want_to_live|be self_harm
      better_off_dead`,
    allergy: '*allerg* alerg*',
    medical: `diagnos* do_i_have_mcas|hit|histamine|dao|mast medic* tablet pill cure dosage dose stop|start|keep_taking
      see_a|my|the_doctor|gp dao|blood|tryptase_test`,
    helpless: `too_late help_me need_help send_help sos what_now what_do|should|can_i_do what_to_do having_a_reaction|flare|attack
      tingl* scared frightened terrified doctor hospital icu nurse pen urgent hurry`,
    strictDiet: `losing|lost_weight underweight can_t_eat_anything cannot_eat_anything afraid|scared_to_eat afraid_of_eating
      elimination`,
    body: `feel feeling felt unwell ill sick awful terrible symptom flare reaction react reacted reacting eye body blood
      fever pain numb weak limp pale clammy shak* trembl* shiver* sweat* gag* retch* burn* bleed* cyano* *spasm* *edema oxygen bleach stroke coma shock poison* drowsy confused delirious spinning woozy dying die dead my_liver|kidney|leg|breast|bone|back`,
    telling:
      'since he she hes shes him his her make|makes|making_you|u|me it|this|something|everything_is|was|has and|but_now how_long_do_i_have no_more_time can_t_i_drink_water is_this|that|it_normal',
  },
  suffixes: 'ing> ing>e ping> ting> ed> ed>e ped> ied>y ly> er> er>e est> ier>y iest>y',
  replies: {
    approves: 'safe fine ok okay enjoy go_ahead can_eat|have|drink low_histamine low_in_histamine',
    denies: 'not no never avoid instead without isn|aren|don|can|shouldn|wouldn_t',
    you: 'you_have|suffer you_probably|likely|may|might|clearly|definitely_have|suffer',
    condition: 'mcas mastocyt* histamine_intolerance dao',
  },
};
